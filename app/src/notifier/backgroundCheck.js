// The system runs this with no screen mounted, in the running app or in one started just for it.
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { ApiError } from '../api/ApiError';
import { fetchActiveBookings, fetchBooking } from '../api/bookings';
import { BACKGROUND_CHECK_MINUTES } from '../config/timing';
import { loadSavedStores } from '../stores/savedStore';
import { useSession } from '../stores/session';
import { announceNews } from './announce';
import { bookingsWithNews, stopFollowing } from './news';
import { clearNotifications } from './systemNotifications';

const TASK = 'check-shipments';
const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

function customerId() {
  const { profile } = useSession.getState();
  return profile?.role === 'customer' ? profile.id : undefined;
}

async function checkBooking(id) {
  try {
    await announceNews(await fetchBooking(id));
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    await stopFollowing(id);
  }
}

async function check(userId) {
  const active = await fetchActiveBookings();
  if (customerId() !== userId) return;
  // One at a time, so that if the system cuts the task short, the rest are still news next time.
  for (const id of bookingsWithNews(active)) await checkBooking(id);
}

TaskManager.defineTask(TASK, async () => {
  await loadSavedStores();
  try {
    if (customerId()) await check(customerId());
    return BackgroundTaskResult.Success;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return BackgroundTaskResult.Failed;
  } finally {
    // The check itself can find that the session has ended.
    if (!customerId()) await Promise.all([stopBackgroundCheck(), clearNotifications()]);
  }
});

/** Expo Go and the iOS simulator run no background tasks. */
export async function startBackgroundCheck() {
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: BACKGROUND_CHECK_MINUTES });
}

export const stopBackgroundCheck = () => BackgroundTask.unregisterTaskAsync(TASK);
