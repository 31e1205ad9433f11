rules_version = '2';

// A phone writes its owner's preferences and ended wake events. Cloud Functions write the rest.
// Whatever is not named here, such as the purchase ledger and the rate limits, is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isMember() {
      return request.auth != null && request.auth.uid in resource.data.memberIds;
    }

    function hasExactly(keys, names) {
      return keys.hasAll(names) && keys.hasOnly(names);
    }

    // A pattern counts code points as the app does, where size() counts an emoji as two.
    function isText(value, lengths) {
      return value.matches('(?s).{' + lengths + '}');
    }

    function isBetween(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isInstant(value) {
      return isBetween(value, 0, 253370764800000);
    }

    function isUuid(value) {
      return value.matches('(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isZone(value) {
      return value.matches('[A-Za-z0-9_+:/-]{1,64}');
    }

    match /users/{userId} {
      function isCodeAt(codes, index) {
        return codes.size() <= index || (
          codes[index].size() == 2
          && isText(codes[index].name, '1,40')
          && isText(codes[index].value, '1,1000')
        );
      }

      // Rules have no loops.
      function areSavedCodes(codes) {
        return codes is list && codes.size() <= 10
          && isCodeAt(codes, 0) && isCodeAt(codes, 1) && isCodeAt(codes, 2) && isCodeAt(codes, 3)
          && isCodeAt(codes, 4) && isCodeAt(codes, 5) && isCodeAt(codes, 6) && isCodeAt(codes, 7)
          && isCodeAt(codes, 8) && isCodeAt(codes, 9);
      }

      function isCheckIn(checkIn) {
        return hasExactly(checkIn.keys(), ['afterMinutes', 'fromHour', 'untilHour'])
          && isBetween(checkIn.afterMinutes, 5, 55)
          && isBetween(checkIn.fromHour, 0, 23)
          && isBetween(checkIn.untilHour, 0, 23);
      }

      function changesOnlyPreferences(user) {
        return user.diff(resource.data).affectedKeys().hasOnly([
            'displayName', 'timeZone', 'defaultSoundId', 'savedCodes', 'nudgesMuted', 'checkIn',
            'monthlyCapCents'
          ])
          && isText(user.displayName, '1,30')
          && isZone(user.timeZone)
          && user.defaultSoundId.matches('[A-Za-z0-9_]{1,40}')
          && areSavedCodes(user.savedCodes)
          && user.nudgesMuted is bool
          && (user.checkIn == null || isCheckIn(user.checkIn))
          && (user.monthlyCapCents == null || isBetween(user.monthlyCapCents, 0, 9007199254740991));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && changesOnlyPreferences(request.resource.data);

      match /{kind}/{id} {
        allow read: if isUser(userId)
          && kind in ['alarms', 'wakeEvents', 'charges', 'credits', 'inbox'];
      }

      match /wakeEvents/{eventId} {
        function isEndedEvent(event) {
          return hasExactly(event.keys().removeAll(['paidAmountCents']), [
              'id', 'alarmId', 'userId', 'localDate', 'time', 'timeZone', 'label', 'scheduledAt',
              'firstRangAt', 'dismissedAt', 'snoozeCount', 'challengeType', 'status', 'withdrawn',
              'syncedAt'
            ])
            && event.id == eventId && isUuid(eventId)
            && isUuid(event.alarmId)
            && event.userId == userId
            && event.localDate.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
            && event.time.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
            && isZone(event.timeZone)
            && isText(event.label, '0,40')
            && isInstant(event.scheduledAt)
            && isInstant(event.firstRangAt)
            && (event.dismissedAt == null || isInstant(event.dismissedAt))
            && isBetween(event.snoozeCount, 0, 5)
            && event.challengeType in ['math', 'getup', 'partner']
            && event.status in ['awake', 'missed']
            && event.withdrawn is bool
            && event.syncedAt == request.time;
        }

        function isAwake(event) {
          return event.get('status', null) == 'awake' && !event.withdrawn;
        }

        // Without the profile check, a second phone could write after the account's deletion.
        function mayReplace(stored) {
          let event = request.resource.data;
          return isUser(userId)
            && isEndedEvent(event)
            && !('paidAmountCents' in event.diff(stored).affectedKeys())
            && (isAwake(event) || !isAwake(stored))
            && exists(/databases/$(database)/documents/users/$(userId));
        }

        allow create: if mayReplace({});
        allow update: if mayReplace(resource.data);
      }
    }

    match /statuses/{userId} {
      allow get: if isUser(userId) || isUser(resource.data.partnerId);
    }

    match /pairings/{pairingId} {
      allow get: if isMember();
    }

    match /nudges/{nudgeId} {
      allow read: if isMember();
    }

    match /partnerChallenges/{challengeId} {
      allow read: if isMember();
    }
  }
}
