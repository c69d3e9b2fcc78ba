export interface CalendarButtonProps {
  kind: 'races' | 'events';
  id: string;
  title: string;
}
