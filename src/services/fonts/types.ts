import type { TextStyle } from 'react-native';

import type { Script } from '../../constants/languages';
import type { FontWeight } from '../../constants/theme';

export type GetFontStyle = (script: Script, fontWeight: FontWeight, isScriptFontLoaded: boolean) => TextStyle;
