export const KB = 1024;
export const MB = 1024 * KB;

export const LIMITS = {
  jsonBytes: 256 * KB,
  uploadBytes: 10 * MB,
  imagePixels: 50_000_000,
  importBytes: 20 * MB,
  importRows: 50_000,
  profileSkills: 100,
  certifications: 50,
  jobSkills: 30,
  targetPools: 100,
  defaultPage: 50,
  largestPage: 200,
  /** Records that one request may act on. */
  batch: 1000,
  codesPerAddressHourly: 10,
  codesPerNetworkHourly: 600,
  wrongTriesPerCode: 5,
  wrongTriesDaily: 20,
  newThreadsDaily: 50,
} as const;
