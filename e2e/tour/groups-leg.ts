import { expect } from '@playwright/test';

import { shown } from '../helpers/app';

import { joinWithFriend, type Leg, type Tourist } from './tourist';

let member: Tourist;
let groupUrl: string;

export const groupsLeg: Leg = {
  async 'no-groups'(you) {
    member = await joinWithFriend(you);
    await you.tap('tab-FriendsTab', 'open-groups');
    await you.see('new-group');
  },
  async 'new-group'(you) {
    await you.tap('new-group');
    await you.fill({ 'field-name': 'Sunday morning dippers' });
    await you.tap('field-place', 'place-add');
    await you.fill({ 'place-name': 'Huk', 'place-lat': '59.8970, 10.6770' });
    await you.tap('place-save');
    await expect(shown(you.page, 'field-place')).toContainText('Huk');
  },
  async 'new-dip'(you) {
    await you.tap('group-save');
    await you.see('group-facts');
    groupUrl = you.page.url();
    await you.tap('new-dip');
    await you.see('dip-save');
  },
  async 'new-event'(you) {
    await you.tap('dip-save');
    await you.see('dip-row');
    await you.tap('new-event');
    await you.fill({ 'field-title': 'Dip and hot soup' });
  },
  async event(you) {
    await you.tap('event-save', 'answer-going');
    await you.see(`person-${you.handle}`);
  },
  async group(you) {
    await member.page.goto(groupUrl);
    await member.tap('group-join', 'group-chat');
    await member.fill({ 'chat-draft': 'Is the ladder still in?' });
    await member.tap('chat-send');
    await member.see('message');
    await you.back();
    await you.see('event-row');
  },
  async chat(you) {
    await you.tap('group-chat');
    await you.see('message');
    await you.fill({ 'chat-draft': 'Yes. Bring shoes, the jetty is icy.' });
    await you.tap('chat-send');
  },
  async members(you) {
    await you.back();
    await you.tap('group-members', `manage-${member.handle}`);
    await you.see('remove-member');
  },
  async groups(you) {
    await you.page.goto('/groups');
    await you.see('group-row');
  },
  async events(you) {
    await you.page.goto('/events');
    await you.see('event-row');
  },
  async 'edit-event'(you) {
    await you.tap('event-row', 'event-edit');
    await you.see('event-save');
  },
  async 'edit-group'(you) {
    await you.page.goto(groupUrl);
    await you.tap('group-edit');
    await you.see('group-save');
  },
};
