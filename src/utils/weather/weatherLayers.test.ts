import { buildLiveWeather } from '@tawny/domain/testing';

import { describeWeatherAt, encodeLayer } from './weatherLayers';

describe('encodeLayer', () => {
  it('encodes a wind from the west as an eastward flow', () => {
    const { pixels } = encodeLayer(
      buildLiveWeather({ windKmPerHour: 80, windDegrees: 270 }),
      'Wind',
    );

    expect([...pixels.subarray(0, 4)]).toEqual([255, 255, 128, 255]);
  });

  it('makes a cell without a value transparent', () => {
    expect(
      encodeLayer(buildLiveWeather({ temperatureCelsius: null }), 'Temperature').pixels[3],
    ).toBe(0);
  });
});

describe('describeWeatherAt', () => {
  it('formats each value, and does not show a missing one as zero', () => {
    const weather = buildLiveWeather({ temperatureCelsius: -3.4, cloudPercent: null });

    expect(describeWeatherAt(weather, { latitude: 0, longitude: 0 })).toEqual({
      Temperature: '−3 °C',
      Cloud: 'No data',
      'Rain or snow': '0.4 mm/h',
      'Wind from W': '80 km/h',
    });
  });
});
