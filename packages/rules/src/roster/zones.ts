import { ZONES, type Zone } from '../time/calendar';

/** Zones follow provinces, so neighbours overlap: in Kalimantan and around Bali, and from Talaud to Wetar. */
const LONGITUDES: Record<Zone, [west: number, east: number]> = {
  'Asia/Jakarta': [94.5, 116.5],
  'Asia/Makassar': [113.5, 127.5],
  'Asia/Jayapura': [124, 141.5],
};

/** The zones that a place at this longitude can be in. Outside Indonesia there is none. */
export function zonesAt(longitude: number): Zone[] {
  return ZONES.filter(zone => {
    const [west, east] = LONGITUDES[zone];
    return west <= longitude && longitude <= east;
  });
}
