import { colors } from '@/theme/tokens';

/** Screens draw their own header. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
