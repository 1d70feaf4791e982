export { default } from '../screenshots/playwright.config';
