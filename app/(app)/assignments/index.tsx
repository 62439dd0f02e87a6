export { AssignmentList as default } from '@/components/assignments/AssignmentList';
