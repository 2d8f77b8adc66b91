export { rerouteWaiting as onOrganisationChanged } from './routing';
