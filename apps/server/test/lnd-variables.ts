/** Valid production settings for a node on loopback that is not running. */
export const LND_TEST_VARIABLES = {};
