export { createDeviceServices } from './createDeviceServices';
