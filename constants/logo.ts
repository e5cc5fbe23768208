/** Goal posts with a ball between them, for the wordmark and the app icon. */
export const LOGO = {
  viewBox: '0 0 48 48',
  strokeWidth: 4.5,
  postsPath: 'M7 4V30H41V4M24 30V45',
  ballPath: 'M28.5 6.5C32.5 13 29 21 19.5 22.5C15.5 16 19 8 28.5 6.5Z',
} as const;
