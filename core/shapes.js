// The shapes of the rules' values, for readers and editors. Nothing checks them.
// Times are milliseconds since 1970, and temperatures are in °C.

/**
 * What `advance` needs from the server, the demo or a test.
 *
 * @typedef {object} Host
 * @property {number} now
 * @property {() => string} newId
 * @property {(instant: number) => number} offsetAt The home's offset from UTC, in minutes.
 * @property {number} watchingSince Since when the host could have heard the unit without a break.
 * @property {Clock} [clock] Left out by a host whose clock never steps.
 *
 * @typedef {object} Clock
 * @property {string} id New each time the host starts.
 * @property {number} stepMs The sum of its steps since then.
 * @property {boolean} unsettled It stepped within the last hour, so nothing is dropped for its age.
 * @property {boolean} behind It started behind the stored times, so zones are left alone.
 */

/**
 * All that is known of one system. It is plain JSON.
 *
 * @typedef {object} System
 * @property {string} id
 * @property {string} ownerId
 * @property {string} serial
 * @property {string} name
 * @property {string} timeZone
 * @property {?boolean} frostGuard Null until the owner has chosen.
 * @property {number} revision Rises with every event.
 * @property {'ducted' | 'floor' | 'floor_gen2'} type From here to `faults`, as last reported.
 * @property {boolean} supportsModeControl
 * @property {boolean} hasFancoil
 * @property {string[]} modes
 * @property {boolean} power
 * @property {?string} mode
 * @property {?string} fancoilSpeed
 * @property {boolean} resting
 * @property {{code: string, zone: ?number, severity: string}[]} faults
 * @property {Link} link
 * @property {Zone[]} zones By rising index.
 * @property {Plan} plan
 * @property {Retry[]} retries
 * @property {?Guard} guard Null while the frost guard has changed nothing.
 * @property {{id: string, name: string, zones: object[]}[]} presets
 * @property {Command[]} commands Those that wait for an answer.
 * @property {Command[]} timedOut Those that failed unanswered, and may have been carried out.
 * @property {(Setting & {from: *, at: number})[]} restartChanges What S04 names.
 * @property {Alarm[]} alarms The active ones, and those that could still reopen.
 * @property {number} lastAlarmAt
 * @property {number} activityCount
 *
 * @typedef {object} Link
 * @property {?string} boot The unit's present run.
 * @property {{boot: string, uptimeMs: number, seenAt: number}[]} pastBoots
 * @property {number} seq
 * @property {number} seenAt When the newest report came.
 * @property {number} uptimeMs The unit's uptime at `seenAt`.
 * @property {?number} slowSince Since when its reports have been slow on their way.
 * @property {number} watchedMs All the time in which it was heard.
 * @property {?string} clockId With `clockStepMs`, the host's clock at the last event.
 * @property {number} clockStepMs
 * @property {number} clockSinceMs The `watchedMs` at which that clock took over.
 * @property {?Keeper} keeper Null unless the unit keeps plans.
 * @property {number} timeouts With `unanswered`, the count towards S02.
 * @property {number} unanswered
 * @property {?number} sampledAt With `runs`, the sample that is being gathered.
 * @property {object} [runs]
 * @property {number} [steppedFrom]
 *
 * @typedef {object} Keeper What the server knows of the plan on a unit.
 * @property {?string} planId The id of the system whose plan it holds.
 * @property {number} version
 * @property {boolean} onTime Whether it has the server's time.
 * @property {?string} logId
 * @property {number} logSeen The last entry of that log that has been taken.
 * @property {boolean} hasLog Whether the unit still reports entries.
 * @property {number} copiedAt When the plan was last sent.
 * @property {?{what: string, tries: number, repeatAt: number}} sent The message that is out.
 *
 * @typedef {object} Zone
 * @property {string} id
 * @property {number} index The unit's number for it, 1 to 8.
 * @property {string} name
 * @property {boolean} reported Whether the newest report had it.
 * @property {number} reportedMs The link's `watchedMs` when it last did.
 * @property {boolean} retired Left out for so long that it is hidden.
 * @property {boolean} on
 * @property {?number} ambientC
 * @property {?number} targetC Null with no thermostat.
 * @property {?{minC: number, maxC: number, stepC: number}} targetRange
 * @property {?('heat' | 'cool' | 'air')} [demand] Absent if the equipment does not say.
 * @property {?boolean} valveOpen
 * @property {boolean} spill Open to protect the ducts.
 * @property {boolean} heldOpen Kept on by the equipment.
 * @property {Outlet[]} outlets
 * @property {Object<number, string>} outletNames The owner's, by index.
 * @property {?(Wanted & {at: number, next: ?object})} wanted Kept by `outlookOf`.
 * @property {object} watch What each alarm rule remembers.
 * @property {object} [learned] What is usual for the room while it calls: see alarms/learning.js.
 *
 * @typedef {object} Outlet
 * @property {string} id
 * @property {number} index
 * @property {string} name
 * @property {number} outputPct
 * @property {?number} positionPct
 * @property {boolean} adjustable
 *
 * @typedef {{zone?: number, outlet?: number, field: string, value: *}} Setting
 *
 * @typedef {object} Command
 * @property {string} id
 * @property {'app' | 'schedule' | 'timer' | 'away'} source
 * @property {string} [by] The email of the person who sent it.
 * @property {string} kind With `payload`, as in the API.
 * @property {object} payload
 * @property {number} createdAt
 * @property {number} deadline
 * @property {object} set As in the unit protocol.
 * @property {HandChange[]} byHand What it means for the plan, in zones not yet seen to take it.
 * @property {boolean} logged The unit has the plan, so its log will tell what it took.
 * @property {object[]} notes What its activity entry says besides `set`.
 *
 * @typedef {object} Alarm
 * @property {string} id
 * @property {'unit' | 'server'} origin
 * @property {string} code
 * @property {?string} zoneId
 * @property {'warning' | 'fault'} severity
 * @property {object} evidence
 * @property {number} raisedAt
 * @property {?number} clearedAt
 * @property {boolean} acknowledged
 */

/**
 * A system's schedules, timers, overrides and Away.
 *
 * @typedef {object} Plan
 * @property {number} version Rises with every change to what it wants.
 * @property {?Away} away
 * @property {Object<number, ZonePlan>} zones By index.
 *
 * @typedef {object} Away
 * @property {number} from
 * @property {?number} until
 * @property {?number} heatC
 * @property {?number} coolC
 * @property {?string} clockId Set if it began at once, so that `from` follows that clock's steps.
 *
 * @typedef {object} ZonePlan
 * @property {{enabled: boolean, version: number, week: string}} schedule See plan/week.js.
 * @property {?Hold} timer Kept past its end, until the zone has been seen off.
 * @property {?Hold} override
 * @property {?{on: boolean, targetC: ?number}} beforeAway What it returns to. A schedule decides its switch.
 * @property {?number} returnAt When the last Away ended or was replaced.
 * @property {?number} settledAt When it was seen as the end of a timer or of Away wanted it.
 *
 * @typedef {object} Hold
 * @property {number} since
 * @property {number} until
 * @property {?string} clockId The host's clock that timed it.
 * @property {boolean} [timed] An override from during Away, whose end is no slot's.
 *
 * @typedef {object} HandChange A person's change to one zone.
 * @property {number} index
 * @property {boolean} [on]
 * @property {number} [targetC]
 * @property {number} [timerUntil] It starts a timer.
 * @property {boolean} [resume] It hands the zone back to the plan.
 *
 * @typedef {object} Wanted
 * @property {?('timer' | 'override' | 'away' | 'schedule')} source
 * @property {?{on: boolean, targetC?: number}} settings Null if nothing is wanted.
 * @property {?number} until
 * @property {boolean} [once] It holds the end of a timer or of Away, settled once it is seen.
 *
 * @typedef {object} Retry A zone that is not as the plan wants it.
 * @property {number} index
 * @property {string} source With `settings`, what is wanted.
 * @property {{on: boolean, targetC?: number}} settings
 * @property {boolean} heldOpen
 * @property {number} since
 * @property {number} dueAt
 * @property {number} tries
 * @property {boolean} alone It was refused along with others, and is next tried by itself.
 * @property {?number} failedAt The first failure.
 * @property {?string} reason Why the latest try failed.
 *
 * @typedef {object} Guard What the unit reports of its frost guard.
 * @property {number[]} heating The zones that it heats.
 * @property {number[]} held All the zones that it holds.
 * @property {object} putBack The `set` that undoes its changes.
 */
