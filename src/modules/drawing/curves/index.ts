export { getCellKey, getStationKey } from './stationKeys';
