import { showApp } from './show-app';

showApp();
