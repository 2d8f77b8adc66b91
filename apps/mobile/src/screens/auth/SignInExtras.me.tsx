export { AppOffer as SignInExtras } from './AppOffer';
