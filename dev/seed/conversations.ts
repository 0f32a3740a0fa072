type Message = [sender: 'login' | 'partner', text: string];

export type Conversation = {
  partnerName: string;
  /** The age of the last message, or of the match when there is none. */
  ageHours: number;
  /** A conversation without messages is a match that the test login has not opened. */
  messages: Message[];
  /** The number of trailing messages that the test login has not read. */
  unreadCount?: number;
};

/** This member deletes the account after its conversation, which leaves a "Deleted account" chat. */
export const DELETED_MEMBER_NAME = 'Meridian Seed';

/** Conversations by the name of the test login. */
export const CONVERSATIONS: Record<string, Conversation[]> = {
  Gridwise: [
    {
      partnerName: 'Alpenglow Ventures',
      ageHours: 0.3,
      unreadCount: 2,
      messages: [
        ['partner', 'Hi! We liked your forecasting approach. How many sites are live?'],
        ['login', 'Eleven, with three more signed for spring.'],
        ['login', 'Do you have 30 minutes this week?'],
        ['partner', 'Thursday at 10 works. Shall I send an invite?'],
        ['partner', 'My partner Marie will join. She ran a wind portfolio before she came to us.'],
      ],
    },
    {
      partnerName: 'Nordlys Kraft',
      ageHours: 2,
      unreadCount: 1,
      messages: [
        ['partner', 'We lose most on icing days. Does your model cover those?'],
        [
          'login',
          'It does. We trained it on two winters in the Bavarian Forest, and the error on those days fell by a third.',
        ],
        [
          'partner',
          'We could run a pilot at two of our sites from March. Who should get the data agreement?',
        ],
      ],
    },
    {
      partnerName: 'Northbound Capital',
      ageHours: 26,
      messages: [
        ['partner', 'Strong numbers. Why won’t the turbine makers build this themselves?'],
        [
          'login',
          'Most of our customers run three brands of turbine and want one forecast for all of them.',
        ],
        ['partner', 'That makes sense. Could we see the backtest?'],
        ['login', 'Here it is: https://gridwise.example/backtest'],
        ['login', 'Happy to walk you through it.'],
      ],
    },
    {
      partnerName: 'Quartz Angels',
      ageHours: 75,
      messages: [
        [
          'login',
          'Hello! We are filling the last €300K of our seed round and would love an angel who knows power trading.',
        ],
        [
          'partner',
          'That would be Urs. He sold his trading software company in 2021. Is the lead confirmed?',
        ],
        ['login', 'We expect a term sheet by the end of the month.'],
        ['partner', 'Thanks, talk next week.'],
      ],
    },
    {
      partnerName: DELETED_MEMBER_NAME,
      ageHours: 190,
      messages: [
        ['partner', 'We are closing our fund to new deals, but I will mention you to two friends.'],
        ['login', 'Sounds good. Thank you!'],
      ],
    },
    { partnerName: 'Harbour Logistics Group', ageHours: 1, messages: [] },
    { partnerName: 'Stahlwerk Rhein', ageHours: 5, messages: [] },
    { partnerName: 'Terra Seed', ageHours: 20, messages: [] },
  ],
  'Alpenglow Ventures': [
    {
      partnerName: 'Kelvin Loop',
      ageHours: 1.5,
      unreadCount: 1,
      messages: [
        ['login', '200 °C without gas is a big claim. What does a tonne of steam cost?'],
        ['partner', '€38 at today’s power prices, against €44 from the dairy’s old boiler.'],
        ['login', 'And who finances the units?'],
        [
          'partner',
          'A leasing partner, from unit three on. Would you like to see the first one running on Friday?',
        ],
      ],
    },
    {
      partnerName: 'Cargolark',
      ageHours: 7,
      unreadCount: 2,
      messages: [
        ['login', 'Congratulations on the third city. What is your churn?'],
        ['partner', '1.4% a month, mostly businesses that close.'],
        ['partner', 'The cohort data is here: https://cargolark.example/cohorts'],
      ],
    },
    {
      partnerName: 'Peatback',
      ageHours: 29,
      messages: [
        ['partner', 'Hi from Helsinki! We met briefly at the Alpha Batch demo day.'],
        [
          'login',
          'I remember the bog core that you brought on stage. How do you measure the savings?',
        ],
        ['partner', 'Water level sensors on every site, checked against flux towers.'],
        ['login', 'Good. I will bring it to Monday’s partner meeting.'],
      ],
    },
    {
      partnerName: 'Gripworks',
      ageHours: 100,
      messages: [
        ['partner', 'We are ten minutes from your office. Coffee?'],
        ['login', 'Gladly, though robotics is at the edge of our thesis. Wednesday at 9?'],
        ['partner', 'Perfect, see you then.'],
      ],
    },
    { partnerName: 'Second Cell', ageHours: 3, messages: [] },
    { partnerName: 'Tidewright', ageHours: 9, messages: [] },
    { partnerName: 'Deepwarm', ageHours: 30, messages: [] },
  ],
  'Voltaris Energy': [
    {
      partnerName: 'Linewatch',
      ageHours: 0.7,
      unreadCount: 2,
      messages: [
        [
          'login',
          'We curtail wind on one 110 kV line almost every week. Could you tell us its real limit?',
        ],
        [
          'partner',
          'Very likely. On windy days the line is cooled, so the limit is highest just when you need it.',
        ],
        ['login', 'What would a pilot on 40 km take?'],
        ['partner', 'One day of drone flights and no outage.'],
        ['partner', 'I can send a fixed quote tomorrow if you share the tower list.'],
      ],
    },
    {
      partnerName: 'Bladecare',
      ageHours: 4,
      unreadCount: 1,
      messages: [
        ['login', 'Does the robot handle leading-edge erosion on 60 m blades?'],
        ['partner', 'Yes, up to 85 m, in winds of up to 12 m/s. We have a free week in April.'],
      ],
    },
    {
      partnerName: 'Flexhaus',
      ageHours: 27,
      messages: [
        ['partner', 'About 9,000 of your customers have a heat pump that we can already control.'],
        ['login', 'Interesting. How do they opt in?'],
        ['partner', 'With one tap in your own app. They save around €180 a year.'],
        ['login', 'I have forwarded this to our retail team. Expect a call this week.'],
      ],
    },
    {
      partnerName: 'Fusebox Security',
      ageHours: 122,
      messages: [
        ['login', 'Our audit is in June. Is that enough time for twelve substations?'],
        ['partner', 'Plenty. The probes are passive, so we need two days in all.'],
      ],
    },
    { partnerName: 'Hearsay Machines', ageHours: 2, messages: [] },
    { partnerName: 'Craftpath', ageHours: 22, messages: [] },
  ],
};
