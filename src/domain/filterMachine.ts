import { and, assign, not, setup, transition } from 'xstate';

import {
  CONFIRMATION_TIMEOUT_MS,
  INITIAL_FILTER_STATE,
  PAUSE_DURATION_MS,
  type FilterState,
  type FilterStatus,
  type StatusCause,
} from './filterState';

export type FilterTrigger =
  | 'toggledOn'
  /** A tile or widget tap that found the filter not running in this process. */
  | 'toggledOnAtColdStart'
  | 'toggledOff'
  | 'pauseRequested'
  | 'pauseElapsed'
  | 'autoOffElapsed'
  | 'peekStarted'
  | 'peekEnded'
  /** The present entered the union of the schedules. */
  | 'scheduleEntered'
  | 'scheduleLeft'
  /** A schedule started while another one was in force. */
  | 'overlappingScheduleStarted'
  /** An edit took the present out of the union. */
  | 'scheduleWithdrawn'
  | 'screenTurnedOn'
  | 'screenTurnedOff'
  | 'foregroundChanged'
  | 'permissionLost'
  | 'failed'
  | 'confirmationRequested'
  | 'confirmationEnded';

/** The facts at the time of a trigger. The machine reads no clock and no settings. */
export interface FilterConditions {
  nowMs: number;
  hasOverlayPermission: boolean;
  turnsOffWithScreen: boolean;
  turnsOnWithScreen: boolean;
  isPerAppActive: boolean;
  isChosenAppVisible: boolean;
  isWithinSchedules: boolean;
}

type FilterContext = Omit<FilterState, 'status'>;
type FilterEvent = FilterConditions & { type: FilterTrigger };

const machineSetup = setup({
  types: { context: {} as FilterContext, events: {} as FilterEvent },
  guards: {
    hasPermission: ({ event }) => event.hasOverlayPermission,
    isPerAppActive: ({ event }) => event.isPerAppActive,
    isChosenAppVisible: ({ event }) => event.isChosenAppVisible,
    isWithinSchedules: ({ event }) => event.isWithinSchedules,
    turnsOffWithScreen: ({ event }) => event.turnsOffWithScreen,
    turnsOnWithScreen: ({ event }) => event.turnsOnWithScreen,
    wasTurnedOffByScreen: ({ context }) => context.wasTurnedOffByScreen,
    wasTurnedOnManually: ({ context }) => context.cause === 'manual',
    isHeldOffAfterBoot: ({ context }) => context.isHeldOffAfterBoot,
    hasUnfinishedPause: ({ context }) => context.pausedUntilMs !== null,
  },
  actions: {
    recordTurnOn: assign(({ event }, cause: StatusCause) => ({
      cause,
      onSinceMs: event.nowMs,
      wasTurnedOffByScreen: false,
      isHeldOffAfterBoot: false,
    })),
    recordTurnOff: assign((_, cause: StatusCause) => ({
      cause,
      onSinceMs: null,
      wasTurnedOffByScreen: cause === 'screen',
    })),
    clearScreenOff: assign({ wasTurnedOffByScreen: false }),
    startPause: assign({ pausedUntilMs: ({ event }) => event.nowMs + PAUSE_DURATION_MS }),
    endPause: assign({ pausedUntilMs: null }),
    startConfirmation: assign({
      confirmationDeadlineMs: ({ context, event }) =>
        context.confirmationDeadlineMs ?? event.nowMs + CONFIRMATION_TIMEOUT_MS,
    }),
    endConfirmation: assign({ confirmationDeadlineMs: null }),
  },
});

function turnOnBy<Cause extends StatusCause>(cause: Cause) {
  return { target: '#starting', actions: { type: 'recordTurnOn', params: cause } } as const;
}

function turnOffBy<Cause extends StatusCause>(cause: Cause) {
  return { target: '#off', actions: { type: 'recordTurnOff', params: cause } } as const;
}

const turnOnManually = {
  guard: 'hasPermission',
  target: '#on',
  actions: ['endPause', turnOnBy('manual').actions],
} as const;

const filterMachine = machineSetup.createMachine({
  context: INITIAL_FILTER_STATE,
  initial: 'off',
  on: {
    pauseElapsed: { actions: 'endPause' },
    confirmationRequested: { actions: 'startConfirmation' },
    confirmationEnded: { actions: 'endConfirmation' },
  },
  states: {
    off: {
      id: 'off',
      on: {
        toggledOn: turnOnManually,
        toggledOnAtColdStart: turnOnManually,
        toggledOff: { actions: ['endPause', 'clearScreenOff'] },
        scheduleEntered: {
          guard: and(['hasPermission', not('isPerAppActive')]),
          ...turnOnBy('schedule'),
        },
        overlappingScheduleStarted: {
          guard: and(['hasPermission', not('isPerAppActive'), 'isHeldOffAfterBoot']),
          ...turnOnBy('schedule'),
        },
        foregroundChanged: {
          guard: and(['hasPermission', 'isPerAppActive', 'isChosenAppVisible']),
          ...turnOnBy('app'),
        },
        screenTurnedOn: [
          {
            guard: and([
              'hasPermission',
              'wasTurnedOffByScreen',
              'isPerAppActive',
              'isChosenAppVisible',
            ]),
            ...turnOnBy('app'),
          },
          {
            guard: and([
              'hasPermission',
              'wasTurnedOffByScreen',
              not('isPerAppActive'),
              'isWithinSchedules',
            ]),
            ...turnOnBy('schedule'),
          },
          {
            guard: and([
              'hasPermission',
              'turnsOnWithScreen',
              not('isPerAppActive'),
              not('isHeldOffAfterBoot'),
            ]),
            ...turnOnBy('screen'),
          },
          { actions: 'clearScreenOff' },
        ],
      },
    },
    active: {
      initial: 'starting',
      on: {
        toggledOnAtColdStart: turnOnManually,
        toggledOff: { target: '#off', actions: ['endPause', turnOffBy('manual').actions] },
        autoOffElapsed: turnOffBy('autoOff'),
        permissionLost: turnOffBy('permission'),
        failed: turnOffBy('failure'),
        scheduleLeft: { guard: not('isPerAppActive'), ...turnOffBy('schedule') },
        scheduleWithdrawn: {
          guard: and([not('isPerAppActive'), not('wasTurnedOnManually')]),
          ...turnOffBy('schedule'),
        },
        foregroundChanged: {
          guard: and(['isPerAppActive', not('isChosenAppVisible')]),
          ...turnOffBy('app'),
        },
        screenTurnedOff: { guard: 'turnsOffWithScreen', ...turnOffBy('screen') },
      },
      states: {
        starting: {
          id: 'starting',
          always: [{ guard: 'hasUnfinishedPause', target: 'paused' }, { target: 'on' }],
        },
        on: {
          id: 'on',
          on: {
            pauseRequested: { target: 'paused', actions: 'startPause' },
            peekStarted: 'peek',
          },
        },
        paused: {
          on: {
            toggledOn: { target: 'on', actions: 'endPause' },
            pauseElapsed: { target: 'on', actions: 'endPause' },
          },
        },
        peek: {
          on: {
            peekEnded: 'on',
            pauseRequested: { target: 'paused', actions: 'startPause' },
            screenTurnedOff: { guard: not('turnsOffWithScreen'), target: 'on' },
          },
        },
      },
    },
  },
});

/** A pure step. An actor would stop for good after an exception, with the pattern still drawn. */
export function stepFilter(
  filter: FilterState,
  trigger: FilterTrigger,
  conditions: FilterConditions,
): FilterState {
  const { status, ...context } = filter;
  const value = status === 'off' ? status : { active: status };
  const snapshot = filterMachine.resolveState({ value, context });
  const [next] = transition(filterMachine, snapshot, { ...conditions, type: trigger });
  // `starting` is transient, so a finished step never rests in it.
  const nextStatus = (next.value === 'off' ? next.value : next.value.active) as FilterStatus;
  return { ...next.context, status: nextStatus };
}
