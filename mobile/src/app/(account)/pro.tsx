export { ProRequired as default } from '@/components/settings/ProRequired';
