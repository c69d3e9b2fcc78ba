export { BackgroundFailures as ClipRefusals } from './BackgroundFailures';
