export const KB = 1024;
export const MB = 1024 * KB;

export const LIMITS = {
  jsonBytes: 256 * KB,
  uploadBytes: 10 * MB,
  uploadsDaily: 300,
  imagePixels: 50_000_000,
  progressiveImagePixels: 16_000_000,
  imageSidePixels: 20_000,
  importBytes: 20 * MB,
  importRows: 50_000,
  /** The header must be within this many non-empty rows of the top. */
  importHeaderRows: 30,
  importColumns: 200,
  /** The same as Excel's. */
  importCellCharacters: 32_767,
  importPreviewRows: 200,
  importPreviewHours: 2,
  importPreviewsPerCompany: 10,
  importResultDays: 7,
  profileSkills: 100,
  certifications: 50,
  headlineCharacters: 120,
  cvPages: 30,
  cvCharacters: 60_000,
  cvsHourly: 20,
  jobSkills: 30,
  targetPools: 100,
  defaultPage: 50,
  largestPage: 200,
  /** Records that one request may act on. */
  batch: 1000,
  staffInvitationsDaily: 50,
  dataExportsHourly: 5,
  codesPerAddressHourly: 10,
  codesPerNetworkHourly: 600,
  wrongTriesPerCode: 5,
  wrongTriesDaily: 20,
  newThreadsDaily: 50,
  messageCharacters: 4000,
  messagesPerMinute: 600,
  phoneCodesDaily: 5,
  /** A badge shows "99+" from here on, so counting further is wasted. */
  unreadCounted: 100,
} as const;
