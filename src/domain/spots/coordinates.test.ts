import { formatCoordinates, parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    ['decimal points', '51.5125, -0.1275'],
    ['a comma with no space', '51.5125,-0.1275'],
    ['a space as the separator', '51.5125 -0.1275'],
    ['parentheses and line breaks', ' (51.5125,\n-0.1275) '],
    ['a typographic minus sign', '51.5125, −0.1275'],
    ['decimal commas and a space', '51,5125 -0,1275'],
    ['decimal commas and a comma', '51,5125, -0,1275'],
    ['decimal commas and a semicolon', '51,5125;-0,1275'],
    ['hemisphere suffixes', '51.5125° N, 0.1275° W'],
    ['hemisphere prefixes in lower case', 'n51.5125 w0.1275'],
    ['the longitude first', '0.1275 W 51.5125 N'],
    ['degrees, minutes and seconds', `51°30'45.0"N 0°07'39.0"W`],
    ['prime symbols', '51° 30′ 45″ N, 0° 7′ 39″ W'],
    ['degrees, minutes and seconds with no symbols', '51 30 45 -0 7 39'],
    ['decimal minutes', `N 51° 30,750' W 000° 07,650'`],
    ['a Google Maps view', 'https://www.google.com/maps/@51.5125,-0.1275,15z'],
    [
      'the pin of a Google Maps link that also has a view',
      'https://www.google.com/maps/place/Pool/@50.1,1.2,9z/data=!4m2!3d51.5125!4d-0.1275',
    ],
    ['an encoded query', 'https://www.google.com/maps/search/?api=1&query=51.5125%2C-0.1275'],
    ['an Apple Maps link in a message', 'Peg 4 https://maps.apple.com/?ll=51.5125,-0.1275&q=Pin'],
    ['an OpenStreetMap view', 'https://www.openstreetmap.org/#map=17/51.5125/-0.1275'],
    ['a geo URI', 'geo:51.5125,-0.1275?z=12'],
  ])('reads %s', (_description, text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(51.5125, 6),
      lon: expect.closeTo(-0.1275, 6),
    });
  });

  it.each(['46,83 17,73', '46,83,17,73'])('reads the decimal commas of unsigned %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 46.83, lon: 17.73 });
  });

  it.each([
    ['empty text', ''],
    ['a name', 'North Bank'],
    ['one number', '51.5125'],
    ['one number with a decimal comma', '51,5'],
    ['text with two readings', '51,5,12'],
    ['a latitude over 90', '91.0, 10.0'],
    ['a longitude over 180', '51.0, 181.0'],
    ['60 minutes', `51°60'N 0°07'W`],
    ['two latitudes', '51.5 N 0.12 S'],
    ['a sign together with a hemisphere', '51.5 N, -0.12 W'],
    ['O, which is east in German and west in French', '51.5 N 7.1 O'],
    ['a shortened link', 'https://maps.app.goo.gl/a1B2c3'],
  ])('returns null for %s', (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('formatCoordinates', () => {
  it('writes five decimals', () => {
    expect(formatCoordinates({ lat: 51.512549, lon: -0.1 })).toBe('51.51255, -0.10000');
  });
});
