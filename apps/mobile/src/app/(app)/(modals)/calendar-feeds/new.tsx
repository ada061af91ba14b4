export { AddFeedScreen as default } from '../../../../features/calendar-feeds/add-feed-screen';
