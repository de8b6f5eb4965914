// Plain JavaScript, because an older Node fails on a TypeScript entry point before any check in it can run.
const REQUIRED_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < REQUIRED_MAJOR_VERSION) {
  console.error(
    `Node ${process.versions.node} is too old. Install Node ${REQUIRED_MAJOR_VERSION} (\`nvm install\`), then run \`npm ci\`.`,
  );
  process.exit(1);
}
