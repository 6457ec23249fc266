import { expect, it } from "vitest";
import { ageBandDays, ageBands, ageing, payableOrders, shiftDay, spreadPayment } from "../src";

it("lists an order behind the one age column that counts it", () => {
  const today = "2026-03-15";
  for (let age = -2; age <= 95; age++) {
    const day = shiftDay(today, -age);
    const owed = ageing(today)([{ day, unpaidCount: 1, unreceivedCents: 1, overpaidCents: 0 }], 0);
    const listedIn = ageBands.filter((band) => {
      const { from = day, to = day } = ageBandDays(today)[band];
      return from <= day && day <= to;
    });
    expect(listedIn).toEqual(ageBands.filter((band) => owed[band] === 1));
  }
});

it("spreads an edited payment as if it had not been made yet", () => {
  const orders = payableOrders(
    [
      { id: "b", orderNo: "W2", day: "2026-03-02", unreceivedCents: 200_00 },
      { id: "c", orderNo: "W3", day: "2026-03-03", unreceivedCents: 900_00 },
    ],
    [
      { orderId: "a", orderNo: "W1", amountCents: 5_000_00 },
      { orderId: "b", orderNo: "W2", amountCents: 2_800_00 },
    ],
  );
  expect(spreadPayment(8_100_00, orders)).toEqual([
    { orderId: "a", amountCents: 5_000_00 },
    { orderId: "b", amountCents: 3_000_00 },
    { orderId: "c", amountCents: 100_00 },
  ]);
});
