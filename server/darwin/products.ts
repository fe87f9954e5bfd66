/** Darwin is sold as three products, each with its own key and quota. */
export type Product = 'boards' | 'services' | 'reference';

export interface ProductAccess {
  key: string;
  url: string;
}

export interface DarwinSettings extends Record<Product, ProductAccess> {
  /** The least time between two calls. Zero turns pacing off. */
  callGapMs: number;
}

const GATEWAY = 'https://api1.raildata.org.uk';

export const DEFAULT_URLS: Record<Product, string> = {
  boards: `${GATEWAY}/1010-live-arrival-and-departure-boards---staff-version1_0/LDBSVWS/api/20220120`,
  services: `${GATEWAY}/1010-query-services-and-service-details1_0/LDBSVWS/api/20220120`,
  reference: `${GATEWAY}/1010-reference-data1_0/LDBSVWS/api/ref/20211101`,
};
