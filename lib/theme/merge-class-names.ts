export { twMerge as mergeClassNames } from 'tailwind-merge';
