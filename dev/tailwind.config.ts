// Tailwind reads its configuration from the working directory, which is dev/ for the dev entry.
export { default } from '../tailwind.config';
