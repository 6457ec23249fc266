export const leaveLooks = {
  personal: { icon: "home-outline", tone: "info" },
  sick: { icon: "medkit-outline", tone: "warning" },
} as const;

export const statusTones = { pending: "warning", approved: "positive", rejected: "negative" } as const;
