import type { StackNavigationOptions } from '@react-navigation/stack';

// Without `flex: 1` a card on the web grows with its content instead of scrolling.
export const stackScreenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
