import { expect, it } from "vitest";
import { categoryName } from "../src";

it("translates the categories that the server makes, until they are renamed", () => {
  expect(categoryName({ key: "fuel", name: "Combustible" }, "zh")).toBe("油费");
  expect(categoryName({ key: null, name: "Wages" }, "zh")).toBe("工资");
  expect(categoryName({ key: "fuel", name: "Diesel" }, "zh")).toBe("Diesel");
  expect(categoryName({ key: null, name: "Fuel" }, "zh")).toBe("Fuel");
});
