rules_version = '2';

// Whatever is not allowed here is denied. A client writes only documents whose
// id is its own uid, and only the listed fields. Functions write the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the function that vets a sign-in adds `provedEmail`: see lib/account/claims.ts.
    function signedIn() {
      return request.auth != null && request.auth.token.get('provedEmail', false) == request.auth.token.get('email', '');
    }

    // A guest's device: see lib/guests/pass.ts. It is refused wherever it is not named.
    function holdsPass() {
      return request.auth != null && request.auth.uid.matches('pass-.+');
    }

    function isOwner(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    // An account or a pass. The server writes these lists, so a seat that moves takes its access along.
    function holdsSeat(ids) {
      return (signedIn() || holdsPass()) && request.auth.uid in ids;
    }

    function isVoter(group) {
      return isAmong(group.memberIds) || holdsSeat(group.get('guestIds', []));
    }

    function isAmong(ids) {
      return signedIn() && request.auth.uid in ids;
    }

    function isMember(groupId) {
      return isAmong(get(/databases/$(database)/documents/groups/$(groupId)).data.memberIds);
    }

    function incoming() {
      return request.resource.data;
    }

    // `at` orders one person's changes, so a late copy cannot undo a newer one.
    function isOwnChange(uid, fields) {
      return holdsSeat([uid])
        && incoming().keys().hasOnly(fields.concat(['v', 'at']))
        && incoming().v == 2
        && incoming().get('ownerId', uid) == uid
        && incoming().at is int
        && (resource == null || incoming().at >= resource.data.at);
    }

    // One line that reads as written, since a name ends up in mail to restaurants.
    function isText(value, longest) {
      return value is string
        && value.size() <= longest
        && value.matches('[^\\p{Cc}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]+');
    }

    function isOptionalText(data, field, longest) {
      return data.get(field, null) == null || isText(data[field], longest);
    }

    function isFlags(value, most) {
      return value is map && value.size() <= most && value.values().hasOnly([true, false]);
    }

    match /users/{uid} {
      function isPayment(details) {
        return details.keys().hasOnly(['gcash', 'maya', 'bankName', 'bankAccount', 'accountName', 'qr'])
          && isOptionalText(details, 'qr', 2048)
          && isOptionalText(details, 'gcash', 20)
          && isOptionalText(details, 'maya', 20)
          && isOptionalText(details, 'bankName', 160)
          && isOptionalText(details, 'bankAccount', 40)
          && isOptionalText(details, 'accountName', 240);
      }

      // It has a letter or digit that shows, and is not what deleted accounts are called.
      function isName(name) {
        return isText(name, 160)
          && !(name.replace('[^\\p{L}\\p{N}]|[\\x{115F}\\x{1160}\\x{3164}\\x{FFA0}]', '').lower() in ['', 'formermember']);
      }

      function isPushTokens(tokens) {
        return tokens.keys().hasOnly(['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'])
          && (tokens.get('a', '') + tokens.get('b', '') + tokens.get('c', '') + tokens.get('d', '')
            + tokens.get('e', '') + tokens.get('f', '') + tokens.get('g', '') + tokens.get('h', '') + '').size() <= 32768;
      }

      allow get: if isOwner(uid);
      allow create, update: if signedIn()
        && isOwnChange(uid, ['displayName', 'phone', 'notices', 'mailNotices', 'inboxSeenAt', 'payment', 'pushTokens', 'blocked', 'createdAt'])
        && (isName(incoming().displayName) || incoming().displayName == resource.data.displayName)
        && isOptionalText(incoming(), 'phone', 20)
        && isPushTokens(incoming().get('pushTokens', {}))
        && isFlags(incoming().get('notices', {}), 20)
        && isFlags(incoming().get('blocked', {}), 1000)
        && isPayment(incoming().get('payment', {}))
        && incoming().get('mailNotices', true) is bool
        && incoming().get('inboxSeenAt', 0) is int
        && incoming().createdAt is int
        // A queued change must not bring a deleted account back.
        && (resource != null || !exists(/databases/$(database)/documents/deletions/$(uid)));

      match /inbox/{noticeId} {
        allow read: if isOwner(uid);
      }

      match /photos/{photoId} {
        allow get: if isOwner(uid);
      }

      match /reviewed/{planId} {
        allow get: if isOwner(uid);
      }
    }

    match /groups/{groupId} {
      allow read: if isAmong(resource.data.memberIds);
      allow read: if holdsSeat(resource.data.guestIds);

      match /invite/current {
        allow get: if isMember(groupId);
      }

      match /plans/{planId} {
        function votesHere() {
          return isVoter(get(/databases/$(database)/documents/groups/$(groupId)).data);
        }

        function plan() {
          return get(/databases/$(database)/documents/groups/$(groupId)/plans/$(planId)).data;
        }

        allow read: if votesHere();

        match /ballots/{uid} {
          function takesBallots(plan) {
            return plan.state == 'voting' && request.time.toMillis() < plan.voteDeadline;
          }

          allow read: if votesHere();
          allow create, update: if isOwnChange(uid, ['ownerId', 'votes', 'none', 'seenAt'])
            && isFlags(incoming().get('votes', {}), 500)
            && incoming().get('none', false) is bool
            && incoming().get('seenAt', 0) is int
            && votesHere()
            && takesBallots(plan());
        }

        match /rsvps/{uid} {
          function takesRsvp(plan) {
            return plan.state in ['decided', 'booked'] && incoming().optionId == plan.decision.optionId;
          }

          allow read: if votesHere();
          allow create, update: if isOwnChange(uid, ['ownerId', 'status', 'guests', 'optionId'])
            && incoming().status in ['yes', 'maybe', 'no']
            && incoming().guests in [0, 1, 2, 3]
            && votesHere()
            && takesRsvp(plan());
        }
      }
    }

    // Home's three lists. Only an open plan's `memberIds` are kept up.
    match /{group=**}/plans/{planId} {
      allow list: if holdsSeat(resource.data.memberIds) && resource.data.open == true;
    }

    match /{plan=**}/ballots/{uid} {
      allow list: if (signedIn() || holdsPass()) && request.auth.uid == resource.data.ownerId;
    }

    match /{plan=**}/rsvps/{uid} {
      allow list: if (signedIn() || holdsPass()) && request.auth.uid == resource.data.ownerId;
    }

    match /bills/{billId} {
      function bill() {
        return get(/databases/$(database)/documents/bills/$(billId)).data;
      }

      function maySee(bill) {
        return holdsSeat(bill.peopleIds) || isMember(bill.groupId);
      }

      allow read: if holdsSeat(resource.data.peopleIds);
      allow read: if isMember(resource.data.groupId);

      match /claims/{uid} {
        // Rules cannot loop, so the entries are measured and matched as joined text.
        function isClaims(lines) {
          return lines is map
            && lines.size() <= 1500
            && lines.keys().join('').size() <= 18000
            && lines.keys().join('').matches('[\\w-]*')
            && lines.values().join(' ').matches('((share|\\d{1,4})@\\d{1,9}( |$))*')
            && lines.values().join('').size() <= 15 * lines.size();
        }

        function takesClaims(bill) {
          return bill.state == 'draft' && maySee(bill);
        }

        allow read: if maySee(bill());
        allow create, update: if isOwnChange(uid, ['lines', 'done'])
          && isClaims(incoming().get('lines', {}))
          && incoming().get('done', false) is bool
          && takesClaims(bill());
      }

      // A receipt may show ID numbers, so these are for the people on the bill alone.
      // Whoever came by its link waits until someone has vouched for them.
      match /photos/{photoId} {
        allow get: if holdsSeat(bill().peopleIds) && !(request.auth.uid in bill().get('heldBackIds', []));
      }
    }

    match /debts/{debtId} {
      allow read: if holdsSeat(resource.data.openFor);
      allow read: if holdsSeat(resource.data.actorIds);
      allow read: if isMember(resource.data.groupId);
      allow read: if maySeeBill(resource.data.billId);

      function maySeeBill(billId) {
        let bill = get(/databases/$(database)/documents/bills/$(billId)).data;
        return holdsSeat(bill.peopleIds) || isMember(bill.groupId);
      }
    }

    match /seatRequests/{requestId} {
      allow read: if isAmong(resource.data.deciderIds);
      allow read: if (signedIn() || holdsPass()) && request.auth.uid == resource.data.uid;
    }

    match /settleUps/{settleUpId} {
      allow read: if isAmong(resource.data.affectedIds);
      allow read: if isMember(resource.data.groupId);
    }

    match /restaurants/{restaurantId} {
      allow get: if signedIn();
    }

    match /reviews/{reviewId} {
      allow read: if signedIn();

      match /photos/{photoId} {
        allow get: if signedIn();
      }
    }
  }
}
