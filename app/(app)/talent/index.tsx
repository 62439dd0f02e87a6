export { PoolHealth as default } from '@/components/search/PoolHealth';
