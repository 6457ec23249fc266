import { shiftDay, shiftDayByMonths, type Day } from "@waytally/shared";
import { apiClient, type ApiClient } from "../api-client";
import { testLogins, type TestLogin } from "./test-logins";

export const SAMPLE_ZONE = "America/Chicago";

const rigs = [
  {
    plate: "TX 48-2201",
    model: "Volvo VNL 760",
    capacityTons: 24,
    odometerKm: 412_300,
    mlPerKm: 335,
    driver: testLogins.driver.displayName,
    loanCents: 0,
  },
  {
    plate: "TX 22-7710",
    model: "Freightliner Cascadia",
    capacityTons: 24,
    odometerKm: 288_150,
    mlPerKm: 320,
    driver: "Elena Ruiz",
    loanCents: 0,
  },
  {
    plate: "TX 60-1184",
    model: "Kenworth T680",
    capacityTons: 22,
    odometerKm: 96_400,
    mlPerKm: 310,
    driver: "Wei Chen",
    loanCents: 215_000,
  },
  {
    plate: "TX 51-0937",
    model: "Peterbilt 579",
    capacityTons: 20,
    odometerKm: 731_900,
    mlPerKm: 410,
    driver: "Sam Okafor",
    loanCents: 185_000,
  },
];

export type Truck = {
  vehicleId: string;
  driverMemberId: string;
  floatId: string;
  odometerKm: number;
  mlPerKm: number;
  booker: ApiClient;
};

export type Company = {
  owner: ApiClient;
  office: ApiClient;
  trucks: Truck[];
  bankId: string;
  fuelCardId: string;
  categoryId(key: string): string;
};

/** Signs the three logins up and gives their fleet its trucks, drivers, accounts and standing costs. */
export async function foundCompany(url: string, firstDay: Day): Promise<Company> {
  const signUp = async ({ identifier, displayName, password }: TestLogin, inviteCode?: string): Promise<ApiClient> =>
    apiClient(url, (await apiClient(url).auth.signUp({ identifier, displayName, password, inviteCode })).token);
  const owner = await signUp(testLogins.admin);
  await owner.fleets.create({ name: "Red River Haulage", timeZone: SAMPLE_ZONE, currency: "USD" });
  const invited = async (login: TestLogin, memberId?: string): Promise<ApiClient> =>
    signUp(login, (await owner.invites.create({ role: login.role, memberId })).code);
  const office = await invited(testLogins.bookkeeper);
  const { items: categories } = await owner.categories.list();
  const categoryId = (key: string): string => categories.find((category) => category.key === key)?.id ?? "";
  const bank = await owner.accounts.create({ name: "Bank", kind: "bank", openingBalanceCents: 4_800_000 });
  const fuelCard = await owner.accounts.create({ name: "Fuel card", kind: "other" });

  const trucks: Truck[] = [];
  for (const { driver, loanCents, mlPerKm, ...rig } of rigs) {
    const { id: vehicleId } = await owner.vehicles.create({ ...rig, maintIntervalKm: 25_000, maintIntervalDays: 90 });
    const { id: driverMemberId } = await owner.members.create({
      displayName: driver,
      role: "driver",
      phone: `+1 214 555 010${trucks.length}`,
    });
    const float = await owner.accounts.create({
      name: `${driver.split(" ")[0]}'s cash`,
      kind: "petty_cash",
      authorizedDriverId: driverMemberId,
    });
    const booker = trucks.length === 0 ? await invited(testLogins.driver, driverMemberId) : office;
    trucks.push({ vehicleId, driverMemberId, floatId: float.id, odometerKm: rig.odometerKm, mlPerKm, booker });
    if (!loanCents) continue;
    const dueDate = shiftDay(firstDay, trucks.length * 7 - 21);
    const terms = { dueDate, repeatMonths: 1, lastDate: shiftDayByMonths(dueDate, 35) };
    const loan = { amountCents: loanCents, categoryId: categoryId("loan"), accountId: bank.id, vehicleId };
    await office.recurring.create({ title: `${rig.model} instalment`, ...loan, ...terms });
  }
  const cover = { amountCents: 164_000, categoryId: categoryId("insurance"), accountId: bank.id };
  await office.recurring.create({
    title: "Cargo insurance",
    ...cover,
    dueDate: shiftDay(firstDay, 16),
    repeatMonths: 1,
  });
  return { owner, office, trucks, bankId: bank.id, fuelCardId: fuelCard.id, categoryId };
}
