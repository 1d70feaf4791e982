import { logSession } from '../helpers/app';

import { joinWithFriend, type Leg, type Tourist } from './tourist';

let friend: Tourist;

export const friendsLeg: Leg = {
  async 'no-friends'(you) {
    friend = await joinWithFriend(you);
    await you.tap('tab-FriendsTab');
    await you.read('friends.feed.emptyTitle');
  },
  async search(you) {
    await you.fill({ 'friend-search': friend.handle });
    await you.tap(`add-${friend.handle}`);
    await you.gone(`add-${friend.handle}`);
  },
  async overview(you) {
    const uploaded = friend.page.waitForResponse((reply) =>
      /ice_bath/.test(reply.request().postData() ?? ''),
    );
    await logSession(friend.page, { duration: '2:30', water: '5.5' });
    await uploaded;
    await friend.tap('tab-FriendsTab', `accept-${you.handle}`);
    await friend.gone(`accept-${you.handle}`);
    await you.tap('clear-search', 'send-snowflake');
    await you.see('snowflake-sent');
  },
  async snowflakes(you) {
    await you.tap('open-snowflakes');
    await you.press('friends.snowflakes.boxes.sent');
    await you.see('snowflake-row');
  },
  async 'friend-list'(you) {
    await you.back();
    await you.tap('open-friend-list');
    await you.see(`person-${friend.handle}`);
  },
  async person(you) {
    await you.tap(`person-${friend.handle}`);
    await you.see('relation');
  },
  async 'new-challenge'(you) {
    await you.back();
    await you.back();
    await you.tap('new-challenge', 'template-custom', `invitee-${friend.handle}`);
  },
  async challenge(you) {
    await you.tap('challenge-create');
    await you.see(`standing-${you.handle}`);
  },
  async feed(you) {
    await you.page.goto('/feed');
    await you.see('feed-item');
  },
  async challenges(you) {
    await you.page.goto('/challenges');
    await you.see('challenge-row');
  },
};
