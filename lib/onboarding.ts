import { deviceValue } from '@/lib/storage/device-value';

/** False until the user has been through the first screen. */
export const welcomed = deviceValue('welcomed', false);
