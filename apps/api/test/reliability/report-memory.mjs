// Loaded into a server under test, to print the most memory that its process ever held, libraries' included.
process.on("exit", () => console.error(`peak MB ${Math.round(process.resourceUsage().maxRSS / 1024)}`));
