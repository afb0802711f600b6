import type { CreateCrashReporter } from './types';

export const createCrashReporter: CreateCrashReporter = () => ({ recordError: () => undefined });
