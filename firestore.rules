rules_version = '2';

// Only a document's owner can write it. A document with several owners or none, and every
// role and paid feature, is written by Cloud Functions. Whatever is not listed is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function accountOf(uid) {
      return get(/databases/$(database)/documents/users/$(uid)).data;
    }

    // The user document exists only after the server's age check.
    function hasAccount() {
      return request.auth != null && accountOf(request.auth.uid).suspended == false;
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && hasAccount();
    }

    function isMember() {
      return hasAccount() && request.auth.uid in resource.data.memberIds;
    }

    function isAuthorOrModerator() {
      return hasAccount()
        && ('moderator' in accountOf(request.auth.uid).roles || resource.data.authorId == request.auth.uid);
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    match /users/{uid} {
      // Open to a sign-in with no account, which is how an interrupted sign-up is noticed.
      allow get: if request.auth != null && request.auth.uid == uid;

      match /settings/app {
        function isSettings(data) {
          return hasExactly(['version', 'language', 'units', 'aiVoiceOn', 'aiFeedbackOn', 'iconVariant'])
            && data.version == 1
            && data.language in ['auto', 'en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'sv', 'da', 'nb', 'fi',
              'pl', 'cs', 'hu', 'ro', 'el', 'tr', 'ru', 'ja', 'ko', 'zh-Hans']
            && data.units in ['auto', 'km', 'mi']
            && data.aiVoiceOn is bool
            && data.aiFeedbackOn is bool
            && data.iconVariant in ['classic', 'seasonal'];
        }

        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid) && isSettings(request.resource.data);
      }

      // The last write wins, and none may be dated so far ahead that it would beat later ones.
      function isLatestVersion(data) {
        return data.version == 1
          && data.syncedAt == request.time
          && data.updatedAt is int
          && data.updatedAt <= request.time.toMillis() + 300000
          && (resource == null || data.updatedAt > resource.data.updatedAt);
      }

      // A deletion stays as a document, so that the owner's other phones hear of it.
      function isTombstone(data) {
        return data.deleted == true && data.size() == 4;
      }

      match /notes/{noteId} {
        function isAnswer(answer) {
          return answer is string ? answer.size() <= 4000
            : answer is list ? answer.size() <= 100 && answer.join('').size() <= 3200
            : answer is int && answer >= 1 && answer <= 5;
        }

        // Rules have no loops, so the list is padded to its greatest length.
        function areAnswers(values) {
          let all = values.values().concat([1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1]);
          return values.size() <= 12 && values.keys().join('').size() <= 480
            && isAnswer(all[0]) && isAnswer(all[1]) && isAnswer(all[2]) && isAnswer(all[3])
            && isAnswer(all[4]) && isAnswer(all[5]) && isAnswer(all[6]) && isAnswer(all[7])
            && isAnswer(all[8]) && isAnswer(all[9]) && isAnswer(all[10]) && isAnswer(all[11]);
        }

        function isBetween(value, least, most) {
          return value is int && value >= least && value <= most;
        }

        // A note on a custom grid outlives the subscription, so any past one will do.
        function isPaidGrid(grid) {
          return isText(grid, 6000) && accountOf(uid).premiumUntil != null;
        }

        function isNote(data) {
          return data.deleted == false
            && data.keys().hasOnly(['version', 'updatedAt', 'syncedAt', 'deleted', 'createdAt', 'drinkId',
              'drinkName', 'producerName', 'category', 'vintage', 'gridId', 'customGrid', 'values', 'score'])
            && data.createdAt is int
            && data.get('drinkId', 'none').matches('[a-z0-9][a-z0-9-]{0,63}')
            && isText(data.drinkName, 200) && data.drinkName.trim() != ''
            && isText(data.get('producerName', ''), 200)
            && data.get('category', 'wine') in ['wine', 'beer', 'spirits', 'sake', 'mead', 'cider']
            && isBetween(data.get('vintage', 1700), 1700, 2200)
            && isBetween(data.get('score', 0), 0, 100)
            && isText(data.gridId, 40)
            && (!('customGrid' in data) || isPaidGrid(data.customGrid))
            && areAnswers(data['values']);
        }

        allow read: if isOwner(uid);
        // An id with an underscore is a flight's note, which goes through the server.
        allow create, update: if isOwner(uid)
          && noteId.matches('[A-Za-z0-9-]{1,64}')
          && isLatestVersion(request.resource.data)
          && (isTombstone(request.resource.data) || isNote(request.resource.data));
      }

      match /saves/{saveId} {
        function isSave(data) {
          return data.deleted == false
            && hasExactly(['version', 'updatedAt', 'syncedAt', 'deleted', 'kind', 'targetType', 'targetId', 'at'])
            && [data.kind, data.targetType, data.targetId] == saveId.split('_')
            && data.at is int;
        }

        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && saveId.matches('(liked|tasted|visited)_(producer|drink|venue|region)_[a-z0-9][a-z0-9-]{0,63}')
          && isLatestVersion(request.resource.data)
          && (isTombstone(request.resource.data) || isSave(request.resource.data));
      }

      match /{serverWritten}/{id} {
        allow read: if serverWritten in ['grids', 'attempts', 'reviewItems', 'learning', 'friendList', 'blocks', 'inbox', 'producerSeats']
          && isOwner(uid);
      }
    }

    match /profiles/{uid} {
      function isProfile(data) {
        return hasExactly(['version', 'displayName'])
          && data.version == 1
          && isText(data.displayName, 40)
          && data.displayName.matches('[^\\p{Cc}\\x{2028}-\\x{202e}\\x{2066}-\\x{2069}]*')
          && data.displayName.matches('.*[\\pL\\pN\\pS].*');
      }

      allow get: if hasAccount()
        && !exists(/databases/$(database)/documents/users/$(uid)/blocks/$(request.auth.uid));
      allow update: if isOwner(uid) && isProfile(request.resource.data);
    }

    match /{shared}/{id} {
      allow read: if shared in ['friendships', 'groups', 'flights', 'rooms', 'challenges'] && isMember();
    }

    match /rooms/{roomId} {
      function room() {
        return get(/databases/$(database)/documents/rooms/$(roomId)).data;
      }

      function isPlayer() {
        return hasAccount() && request.auth.uid in room().memberIds;
      }

      // Fails where the host has not asked that question yet.
      function roundAt(index) {
        return get(/databases/$(database)/documents/rooms/$(roomId)/rounds/$(string(index))).data;
      }

      match /rounds/{index} {
        allow get: if isPlayer();
      }

      match /answers/{answerId} {
        function isAnswer(data) {
          return hasExactly(['version', 'authorId', 'index', 'chosen', 'at'])
            && data.version == 1
            && data.authorId == request.auth.uid
            && data.index is int
            && answerId == string(data.index) + '_' + request.auth.uid
            && data.at == request.time
            && data.chosen is int
            && data.chosen >= 0
            && data.chosen < roundAt(data.index).question.wording.en.options.size();
        }

        // The extra second lets an answer given at the last moment arrive.
        function isOpen(index) {
          return room().state == 'live'
            && room().currentIndex == index
            && request.time.toMillis() < roundAt(index).closesAt + 1000;
        }

        allow get: if hasAccount() && answerId == answerId.split('_')[0] + '_' + request.auth.uid;
        allow create: if isPlayer() && isAnswer(request.resource.data) && isOpen(request.resource.data.index);
      }
    }

    match /{published}/{id} {
      allow read: if published in ['producers', 'drinks', 'venues', 'regions', 'cataloguePacks', 'quizzes']
        && hasAccount();
    }

    match /{moderated}/{id} {
      allow read: if moderated in ['suggestions', 'claims', 'reports'] && isAuthorOrModerator();
    }
  }
}
