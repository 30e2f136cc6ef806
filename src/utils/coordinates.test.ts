import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '-23.55, -46.625',
  ' -23.55,-46.625 ',
  '-23.55 -46.625',
  '(-23.55, -46.625)',
  '−23.55°, −46.625°',
  '-23,55; -46,625',
  '-23,55, -46,625',
  '-23,55,-46,625',
  '23.55° S, 46.625° W',
  `23°33'00.0"S 46°37'30.0"W`,
  '23° 33′ S, 46° 37.5′ W',
  'geo:-23.55,-46.625',
  'https://maps.example.com/?ll=-23.55%2C-46.625',
  'https://maps.example.com/place/Plant/@-23.1,-46.1,17z/data=!3d-23.55!4d-46.625',
])('%s is read', (text) => {
  expect(parseCoordinates(text)).toEqual({ latitude: -23.55, longitude: -46.625 });
});

test.each(['', '48.1', '48,1', '48,1,11', '91, 11', '48, 181', `48°61'N 11°E`, 'East refinery'])(
  '"%s" is refused',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('a position is written with at most six decimals', () => {
  expect(formatCoordinates({ latitude: 48.13715449, longitude: 0 })).toBe('48.137154, 0');
});
