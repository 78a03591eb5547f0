/** The box around San Diego County. Its time zone and La Jolla's tides hold for every beach. */
const COUNTY = {
  lat: { name: "latitude", min: 32.53, max: 33.51 },
  lng: { name: "longitude", min: -117.62, max: -116.08 },
};

export function coordinateProblem(axis: keyof typeof COUNTY, degrees: number): string | undefined {
  const { name, min, max } = COUNTY[axis];
  return degrees >= min && degrees <= max
    ? undefined
    : `Give a ${name} in San Diego County, from ${min} to ${max}.`;
}
