takeaway: A public key lets anyone lock a message for you, while only your private key unlocks it, so strangers need no shared secret to begin.
keywords: [public key, private key, encryption, RSA, padlock, prime numbers, end-to-end, asymmetric]
steps:
  strangers:
    title: A secret in a crowded room
    icon: speaking-head
    text: You want to send Bo a secret. You have never met, and an eavesdropper copies everything that passes between you. If you send a key first, she copies that too. Is it hopeless?
    reveal: No. Think of a padlock. Anyone can **snap it shut**, but opening it takes a key.
  padlock:
    text: Bo hands out open padlocks to anyone who wants one. That is his **public key**. The key that opens them, his **private key**, never leaves home. Follow what crosses the middle, where the eavesdropper is watching.
    figure:
      alt: Bo sends an open padlock to you. You lock your message in a box with it. The locked box travels back, and Bo opens it with a key that has stayed beside him throughout.
      drawing:
        height: 172
        sliders:
          stage: { label: Step, stages: [Bo sends a padlock, You lock the box, The box travels, Bo unlocks it], value: 0 }
        let: { boxPositions: [48, 48, 160, 254], boxX: 'boxPositions[stage]' }
        svg: |
          <rect x=102 y=4 w=116 h=164 rx=12 fill=surface/>
          <icon name=woman x=48 y=34/><text x=48 y=66 bold>You</text>
          <icon name=eyes x=160 y=30 size=32/><text x=160 y=58 color=muted>In public</text>
          <icon name=man x=272 y=34/><text x=272 y=66 bold>Bo</text><icon name=key x=301 y=128 size=30/>
          <icon name=envelope x={boxX} y=98 size=34 if="stage == 0 or stage == 3"/>
          <rect x={boxX-28} y=106 w=56 h=38 rx=4 fill=brown-mid/>
          <g if="stage == 1 or stage == 2"><rect x={boxX-31} y=96 w=62 h=12 rx=4 fill=brown-mid/><path d="M{boxX-28} 108h56" stroke=black opacity=0.4/><icon name=locked x={boxX} y=119 size=30/></g>
          <icon name=unlocked x="{stage == 0 ? 160 : boxX}" y=122 size=32 if="stage == 0 or stage == 3"/>
          <arrow from=204,156 to=116,156 color=blue if="stage == 0"/><arrow from=116,156 to=204,156 color=blue if="stage == 2"/>
  which-key:
    match: Asha and Bo exchange secret messages using public-key encryption. Match each action to the key that it needs.
    answer:
      Asha locks a note for Bo: Bo's public key
      Bo reads that note: Bo's private key
      Bo locks his reply: Asha's public key
      Asha reads the reply: Asha's private key
    hint: Whose padlock goes on the box, the sender's or the reader's?
    why: Both keys for a message belong to its reader. The sender borrows the public one, and only the reader holds the private one.
  second-thoughts:
    tap: You encrypt a note with Bo's public key, and delete your original. Who can now decrypt it?
    answer: Only Bo
    wrong:
      You and Bo: Closing a padlock gives you no way to open it again.
      Anyone with Bo's public key: That key only locks. If it unlocked too, it could not be public.
      Nobody: The matching private key still opens it.
    hint: Which key opens the padlock, and who has it?
    why: Even the sender is locked out. This is the difference from a symmetric cipher, in which whoever can lock can also unlock.
  one-way:
    text: A digital padlock is a sum that is easy forwards and hard backwards. Multiplying two primes takes a moment, but recovering them means a search. In the **RSA** system, the public key contains the product, and the private key is made from the primes. Real products have over 600 digits.
    figure:
      alt: One straight arrow leads from 53 times 61 to 3233. The way back is a winding path that tries 2, 3, 5, 7, 11 and many more primes before reaching 53.
      drawing:
        height: 170
        let: { trials: [2, 3, 5, 7, 11, …, 47, 53] }
        svg: |
          <box x=54 y=36 w=92 h=40 color=purple size=17 bold>53 × 61</box><box x=268 y=36 w=88 h=40 color=blue size=17 bold>3233</box>
          <arrow from=106,36 to=218,36 color=green sw=3 bold>one sum</arrow>
          <arrow d="M290 58Q318 112 286 112H34Q4 112 30 60" color=red/>
          <repeat n=8><circle cx={282-i*35} cy=112 r=14 color="{i == 7 ? 'green' : 'red'}"/><text x={282-i*35} y=112>{trials[i]}</text></repeat>
          <text x=160 y=148 color=red bold>Sixteen primes to try on the way back</text>
  factor:
    gap: A toy public key contains 221, the product of two primes. The smaller secret prime is ___.
    answer: 13
    accept: [thirteen]
    hint: Divide by 2, 3, 5, 7 and so on until nothing is left over.
    why: 221 = 13 × 17. Checking that took one multiplication, while finding it took six trials. No known method on today's computers can do this for a properly chosen 600-digit product.
  hybrid:
    text: Public-key sums are slow, and symmetric ciphers are fast. So the two work as a team. The padlock is used just once, to deliver a fresh symmetric key. That key then protects the rest of the conversation. Websites use a related method in which both sides help to make the key.
  session:
    timeline: Asha wants to send Bo a long video privately. Order the steps.
    answer:
      Bo makes a pair of keys: Step 1
      Asha receives Bo's public key: Step 2
      Asha sends a symmetric key, locked with the public key: Step 3
      Bo recovers the symmetric key with his private key: Step 4
      Bo decrypts the video: Step 5
    hint: A key must exist, and be in the right hands, before it can be used.
    why: The slow padlock carries only a short key, and the fast cipher carries the video. The eavesdropper sees both parcels and can open neither.
  whose-padlock:
    title: One gap remains
    icon: disguised-face
    text: Suppose the eavesdropper can do more than watch. She keeps Bo's padlock and sends you her own, with his name on it. The mathematics works perfectly, for the wrong person. You need some way to check **whose** public key you are holding.
