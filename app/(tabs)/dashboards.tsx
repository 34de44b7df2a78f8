export { DashboardListScreen as default } from '@/components/dashboards/DashboardListScreen';
