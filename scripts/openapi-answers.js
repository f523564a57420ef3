/** The fields of each answer, as `name:type`. `?` marks one that may be null or absent. */
export const ANSWERS = {
  Health: 'status:string',
  SignedIn: 'token:string user:User',
  User: 'id:string email:string tempUnit:string pushToken:string? createdAt:time',
  State: `id:string role:string ownerId:string? serial:string? name:string timeZone:string type:string
    supportsModeControl:boolean hasFancoil:boolean modes:string[] power:boolean mode:string?
    fancoilSpeed:string? resting:boolean connection:string lastSeenAt:time faults:object[]
    activeAlarms:integer alarms:object[] lastAlarmAt:time? presets:Preset[] revision:integer
    serverTime:time away:Away? frostGuard:boolean frostGuardChosen:boolean planOnUnit:string?
    activityCount:integer? accessUntil:time? zones:Zone[]`,
  Away: 'from:time until:time? heatC:number? coolC:number?',
  Zone: `id:string systemId:string index:integer name:string reported:boolean on:boolean
    ambientC:number? targetC:number? targetRange:object? demand:string? spill:boolean
    valveOpen:boolean? overrideUntil:time? timerUntil:time? scheduleEnabled:boolean
    scheduleVersion:integer next:NextChange? controlledBy:string? frostGuard:string?
    heldOpen:boolean planFailure:PlanFailure? lacksCoolTargets:boolean outlets:Outlet[]`,
  NextChange: 'at:time on:boolean targetC:number?',
  PlanFailure: 'on:boolean targetC:number? reason:string',
  Outlet: `id:string zoneId:string index:integer name:string outputPct:integer
    positionPct:integer? adjustable:boolean`,
  Preset: 'id:string name:string zones:object[]',
  Schedule: 'enabled:boolean slots:Slot[] version:integer',
  Slot: 'id:string zoneId:string weekday:integer start:string end:string targetC:number coolTargetC:number?',
  Command: `id:string systemId:string kind:string payload:object source:string status:string
    createdAt:time revision:integer? reason:string?`,
  Alarm: `id:string systemId:string zoneId:string? zoneName:string? origin:string code:string
    severity:string evidence:object raisedAt:time clearedAt:time? acknowledged:boolean
    title:string message:string nextStep:string sequence:integer?`,
  AlarmReport: 'alarm:Alarm others:Alarm[] samples:object[] activity:ActivityEntry[]',
  HistoryPoint: `at:time ambientC:number? minC:number? maxC:number? targetC:number? call:string?
    callingShare:number outletChanges:OutletChange[]`,
  OutletChange: 'outletId:string name:string fromPct:integer toPct:integer',
  Runtime: 'date:string zoneId:string heatMinutes:integer coolMinutes:integer',
  Balance: 'zoneId:string shortC:number? heatMinutes:integer coolMinutes:integer',
  ActivityEntry: `id:string systemId:string at:time source:string status:string reason:string?
    changes:object[] by:string?`,
  AlertSettings: 'level:string feed:Feed? email:Email',
  Feed: 'id:string connected:boolean lastReadAt:time? lastSuccessAt:time?',
  NewFeed: 'id:string topic:string',
  Email: 'status:string lastSuccessAt:time? lastFailureAt:time? failure:string?',
  Person: 'userId:string email:string role:string zoneIds:string[]? until:time?',
  Invitation:
    'id:string role:string zoneIds:string[]? until:time? expiresAt:time code:string? link:string?',
  Token: 'id:string name:string access:string createdAt:time usedAt:time? token:string?',
  Failure: 'error:Reason',
  Reason: 'code:string message:string',
};
