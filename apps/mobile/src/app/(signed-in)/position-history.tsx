export { PositionHistoryScreen as default } from '../../features/positions/history/PositionHistoryScreen';
