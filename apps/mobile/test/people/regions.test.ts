import "@/platform/intl";
import { isTimeZone } from "@waytally/shared";
import { currencyOptions, likelySettings, timeZoneOptions } from "@/features/settings/regions";

test.each([
  ["America/Chicago", "US", "USD", "mi"],
  ["Asia/Shanghai", "US", "CNY", "km"],
  ["Asia/Calcutta", null, "INR", "km"],
  ["UTC", "MX", "MXN", "km"],
  ["UTC", null, "USD", "km"],
])("a device in %s with the region %s is offered %s and %s", (timeZone, regionCode, currency, distanceUnit) => {
  expect(likelySettings(timeZone, { regionCode, currencyCode: null })).toEqual({ timeZone, currency, distanceUnit });
});

test("a phone can work in every zone that the picker offers", () => {
  const zones = timeZoneOptions("UTC").map(({ value }) => value);
  expect(zones.length).toBeGreaterThan(300);
  expect(zones.filter((zone) => !isTimeZone(zone))).toEqual([]);
});

test("the value in use comes first and once, even if the list lacks it", () => {
  const codes = currencyOptions("MXN").map(({ value }) => value);
  expect(codes.lastIndexOf("MXN")).toBe(0);
  expect(timeZoneOptions("US/Central")[0]?.value).toBe("US/Central");
});
