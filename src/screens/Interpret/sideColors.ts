import { colors } from '../../constants/theme';

export const SIDE_COLORS = { own: colors.primaryBright, facing: colors.amber } as const;
