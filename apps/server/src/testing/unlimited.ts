/** For tests and benchmarks, where one address stands for many users. */
export const NO_RATE_LIMITS = {
  AUTH_PER_MINUTE: '1000000000',
  ADDRESS_PER_MINUTE: '1000000000',
  ACCOUNT_PER_MINUTE: '1000000000',
};
