export { ApprovalQueue as default } from '@/components/approvals/ApprovalQueue';
