import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names; of two that set the same thing, the later wins. */
export const classes = (...names: ClassValue[]) => twMerge(clsx(names));
