import type { Ref } from '@/lib/refs';
import { covers, findIn, type ReadData } from './overlay';
import type { Database } from './ports';

type Listen = Database['listen'];
type List = { ref: Ref; data?: ReadData };
type Follower = { request: Parameters<Listen>; stopOwn?: () => void };

/**
 * Firestore bills each listener for each version of a document, and for its rules' lookups.
 * So a document has a listener of its own only while no list that is listened to holds it.
 */
export function shareListeners(listen: Listen): Listen {
  /** The last to answer comes first. */
  let lists: List[] = [];
  const followers = new Set<Follower>();

  function supply(follower: Follower) {
    const [{ path }, onData] = follower.request;
    const listed = lists
      .map(({ ref, data }) => covers(ref, path) && findIn(ref, data, path))
      .find(Boolean);
    if (listed) {
      follower.stopOwn?.();
      follower.stopOwn = undefined;
      onData(listed);
    } else follower.stopOwn ??= listen(...follower.request);
  }

  /** With no data, the list has ended. */
  function update(list: List, data?: ReadData) {
    list.data = data;
    lists = [list, ...lists.filter((each) => each !== list)].filter(
      (each) => each.data,
    );
    for (const follower of followers)
      if (covers(list.ref, follower.request[0].path)) supply(follower);
  }

  const followDocument: Listen = (...request) => {
    const follower: Follower = { request };
    followers.add(follower);
    supply(follower);
    return () => {
      followers.delete(follower);
      follower.stopOwn?.();
    };
  };

  const followList: Listen = (ref, onData, onError) => {
    const list: List = { ref };
    const stop = listen(
      ref,
      (data) => {
        update(list, data);
        onData(data);
      },
      (error) => {
        update(list);
        onError(error);
      },
    );
    return () => {
      stop();
      update(list);
    };
  };

  return (ref, ...callbacks) =>
    (ref.kind === 'doc' ? followDocument : followList)(ref, ...callbacks);
}
