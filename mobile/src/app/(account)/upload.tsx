export { UploadForm as default } from '@/components/upload/UploadForm';
