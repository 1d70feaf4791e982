import { createLocalHealthStore, type HealthStore } from './health-store';

export const systemHealth: HealthStore = createLocalHealthStore(false);
