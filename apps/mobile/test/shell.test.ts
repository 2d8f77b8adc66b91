import { distanceM } from '@attendance/rules';
import fc from 'fast-check';
import { gridMetres, project } from '../src/components/maps/projection';
import { formatDistance, formatMinutes } from '../src/i18n/format';
import { ServerFields } from '../src/session/server-address';

describe("the server's address", () => {
  test.each([
    ['absen.toko.co.id', 'https://absen.toko.co.id'],
    [' https://absen.toko.co.id:8443/ ', 'https://absen.toko.co.id:8443'],
    ['https://toko.co.id/hr/office/employees', 'https://toko.co.id/hr'],
    ['https://office/', 'https://office'],
    ['office.toko.co.id', 'https://office.toko.co.id'],
    ['http://10.0.2.2:4000', 'http://10.0.2.2:4000'],
  ])('%s means %s', (address, expected) => {
    expect(ServerFields.parse({ address }).address).toBe(expected);
  });

  test.each([
    '',
    'two words',
    'ftp://toko.co.id',
    'http://toko.co.id',
    'http://localhost.toko.example',
    'https://me@toko.co.id',
  ])('"%s" is refused', address => {
    expect(ServerFields.safeParse({ address }).success).toBe(false);
  });
});

describe('the drawn map', () => {
  const box = { x: 10, y: 50, width: 300, height: 200 };
  const branch = { lat: -6.2, lng: 106.8, radiusM: 100 };
  const degrees = (most: number) =>
    fc.double({ min: -most, max: most, noNaN: true });

  test('keeps the pin and the whole radius in its box, anywhere on earth', () => {
    const holds = (x: number, y: number, r: number) =>
      x - r > box.x - 0.01 &&
      x + r < box.x + box.width + 0.01 &&
      y - r > box.y - 0.01 &&
      y + r < box.y + box.height + 0.01;
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lng) => {
        const {
          position,
          pixelsPerMetre,
          branch: centre,
        } = project(branch, { lat, lng }, box);
        return (
          holds(position.x, position.y, 0) &&
          holds(centre.x, centre.y, branch.radiusM * pixelsPerMetre)
        );
      }),
      { seed: 1 },
    );
  });

  test('draws a nearby pin at its true distance, with north up', () => {
    fc.assert(
      fc.property(degrees(0.01), degrees(0.01), (north, east) => {
        const point = { lat: branch.lat + north, lng: branch.lng + east };
        const {
          position,
          pixelsPerMetre,
          branch: centre,
        } = project(branch, point, box);
        const [right, down] = [position.x - centre.x, position.y - centre.y];
        expect(Math.hypot(right, down) / pixelsPerMetre).toBeCloseTo(
          distanceM(branch, point),
          0,
        );
        expect(down * north).toBeLessThanOrEqual(0);
        expect(right * east).toBeGreaterThanOrEqual(-0);
      }),
      { seed: 1 },
    );
  });

  test('has a grid of round distances', () => {
    expect([2, 1, 0.3, 0.01].map(scale => gridMetres(scale, 26))).toEqual([
      20, 50, 100, 5000,
    ]);
  });
});

test('a distance just past the radius never reads as the radius', () => {
  expect(formatDistance(100.2, 'en')).toBe('101 m');
  expect(formatDistance(100.00000001, 'en')).toBe('100 m');
});

test('distances and durations follow the language', () => {
  expect([formatDistance(12_340, 'en'), formatDistance(12_340, 'id')]).toEqual([
    '12.3 km',
    '12,3 km',
  ]);
  expect([45, 120, 450].map(minutes => formatMinutes(minutes, 'id'))).toEqual([
    '45 mnt',
    '2 jam',
    '7 jam 30 mnt',
  ]);
});
