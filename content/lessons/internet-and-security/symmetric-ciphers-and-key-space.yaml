takeaway: A good cipher can be public, provided that it has too many keys to try and leaves no pattern that offers a shortcut.
keywords: [cipher, encryption, secret code, key, Caesar, AES, brute force, frequency analysis]
steps:
  wheel:
    title: Caesar's secret
    text: Julius Caesar hid messages by moving each letter three places along the alphabet, so that CAT becomes FDW. The method is a **cipher**, and the size of the shift is its **key**. It is **symmetric**, because the same key both locks and unlocks. Read inwards to encrypt and outwards to decrypt.
    figure:
      alt: A cipher wheel with the plain alphabet on the outer ring and the encrypted alphabet on the inner ring. A slider turns the inner ring by the key.
      drawing:
        height: 264
        sliders:
          shift: { label: Key, min: 0, max: 25, step: 1, value: 3 }
        let: { letters: [A,B,C,D,E,F,G,H,I,J,K,L,M,N,O,P,Q,R,S,T,U,V,W,X,Y,Z], pitch: 360/26 }
        svg: |
          <circle cx=160 cy=132 r=128 color=blue/><circle cx=160 cy=132 r=102 color=orange/>
          <repeat n=26><path d="M160 132l{128*sind((i+0.5)*pitch)} {-128*cosd((i+0.5)*pitch)}" stroke=card sw=1.2/></repeat>
          <circle cx=160 cy=132 r=74 fill=card stroke=orange/>
          <repeat n=26><text x={160+115*sind(i*pitch)} y={132-115*cosd(i*pitch)} bold>{letters[i]}</text></repeat>
          <text x=160 y=120 color=blue bold>Outer: plain</text><text x=160 y=144 color=orange bold>Inner: encrypted</text>
          <repeat n=26><text x={160+88*sind(i*pitch)} y={132-88*cosd(i*pitch)}>{letters[(i+shift)%26]}</text></repeat>
  decrypt:
    gap: A word was encrypted by shifting each letter 7 places forward, giving VDS. The word was ___.
    figure: wheel
    answer: OWL
    accept: []
    hint: Set the key, find each letter on the inner ring, and read outwards.
    why: Seven places back from V is O, and from S is L. Going back from D runs past A and wraps round to W.
  more-keys:
    text: With only 25 useful keys, anyone can try them all. That is **brute force**. So shuffle the inner alphabet into any order you like. Now there are about 400 million billion billion keys. Is the message safe?
    reveal: No. People solve such puzzles with a pencil. The method was described by **al-Kindi** in Baghdad in the ninth century.
  frequencies:
    text: Each letter always wears the same disguise, so it keeps its habits. In English, E is the commonest letter, followed by T. Count the letters of a long encrypted text, and the tallest bars suggest who is who. Doubled letters and word shapes give away the rest.
    figure:
      alt: In an example encrypted English text, Q makes up 13% of letters, M 9%, X 8%, B 4%, E 2% and T 1%.
      bar:
        title: Six letters in an example encrypted text
        unit: '%'
        bars: [[Q, 13], [M, 9], [X, 8], [B, 4], [E, 2], [T, 1]]
        highlight: Q
  word-shapes:
    match: Each word was encrypted with its own shuffled alphabet. Match it to its disguise, without any key.
    answer:
      BANANA: XQMQMQ
      COFFEE: RTKKZZ
      LETTER: PWJJWD
      PEOPLE: HSVHGS
    hint: Look at where letters repeat.
    why: Replacing letters one for one keeps the pattern of repeats. A huge number of keys is no help when the message's shape shows through.
  modern:
    text: Modern ciphers such as **AES** mix the bits so thoroughly that no practical shortcut is known, although the method is public. That leaves brute force. Each extra bit **doubles** the number of keys. At a billion billion tries a second, all 128-bit keys would take about ten trillion years.
    icon: locked-with-key
  five-more-bits:
    estimate: A machine can try every 56-bit key in one day. How long would it need for every 61-bit key?
    answer: 32
    unit: days
    tolerance: 0.03
    hint: What does one more bit do to the number of keys?
    why: Five more bits double the work five times, and 2 × 2 × 2 × 2 × 2 = 32. A slightly longer key costs its owner almost nothing.
  secret-method:
    tap: An app's makers keep their cipher's design secret. Why do security engineers prefer a published cipher with a secret key?
    answer: It has been tested widely, and a leaked key can be replaced
    wrong:
      Publishing a cipher increases the number of possible keys: The number of keys depends only on their length.
      A published cipher has been proved impossible to break: Ciphers such as AES have no such proof. They have withstood decades of public study.
      A published cipher needs no secrets at all: The key must still be kept secret.
    hint: Think about what happens on the day that each kind of secret gets out.
    why: A design sits inside every copy of the app, so it tends to leak, flaws and all. It is safer to assume that everyone knows everything except the key.
