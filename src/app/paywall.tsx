export { PaywallScreen as default } from '@/features/premium/presentation/paywall-screen';
