takeaway: A password is strong when it is drawn at random from a huge number of possibilities and used for only one account.
keywords: [password, passphrase, strong password, guessing, random, password manager, two-factor, account security]
steps:
  two-passwords:
    title: Which is harder to guess?
    icon: key
    text: One password is `P@ssw0rd1!`, with a capital, digits and symbols. The other is `otter lamp violin gravel moss`, five plain words picked by rolling dice.
    reveal: The **five words**, by an enormous margin. Guessing programs start with common passwords and the usual tweaks, such as @ for a.
  counting:
    text: Strength is the number of **equally likely** possibilities that your method could have produced. A bicycle lock shows how to count them. Each dial has 10 positions, and each extra dial multiplies the total by 10.
    figure:
      alt: A combination lock with four dials. One dial gives 10 combinations, two give 100, three give 1,000 and four give 10,000.
      drawing:
        height: 152
        let: { digits: [7, 2, 8, 4], totals: ['10', '100', '1,000', '10,000'] }
        svg: |
          <path d="M44 62Q8 62 8 0M276 62Q312 62 312 0" fill=none stroke=blue-mid sw=12/>
          <rect x=36 y=32 w=248 h=60 rx=14 fill=grey-mid/>
          <repeat n=4>
            <rect x={55+i*54} y=18 w=48 h=88 rx=9 fill=#30343B stroke=grey-mid sw=1/><rect x={59+i*54} y=47 w=40 h=30 rx=4 fill=white/>
            <text x={79+i*54} y=62 color=black size=20 bold>{digits[i]}</text><text x={79+i*54} y=33 color=white>{digits[i]-1}</text><text x={79+i*54} y=92 color=white>{digits[i]+1}</text>
            <text x={79+i*54} y=122 color=blue bold>{totals[i]}</text>
          </repeat>
          <text x=160 y=142 color=muted>combinations so far</text>
  rank-methods:
    sort: Order these secrets by the number of possibilities.
    answer: [One of the 100 commonest passwords, A day and month of birth, Three random digits, Three random lower-case letters]
    ends: [Fewest, Most]
    hint: Multiply the choices at each position. There are 26 letters.
    why: They give 100, 366, 1,000 and 17,576. A birthday is written with four digits, yet it is weaker than three random ones.
  length:
    text: If a site's scrambled passwords are stolen, guesses can be tested at great speed. Suppose it is ten billion a second. Compare random passwords of lower-case letters with ones that use all 94 keyboard characters. Each step up this scale is a huge leap, and both lines climb steadily with **length**.
    figure:
      alt: Time to try every random password rises with length on a logarithmic scale, for 26 letters and for 94 characters. A slider sets the length of the lower-case password. A marked point shows 8 keyboard characters, at about a week.
      plot:
        sliders:
          letterCount: { label: Lower-case letters, min: 8, max: 17, step: 1, value: 9 }
        let: { seconds: 26^letterCount/10^10 }
        readouts: { Time to try them all: "{seconds < 7200 ? fixed(seconds/60, 1) : seconds < 3*10^7 ? fixed(seconds/86400, 1) : round(seconds/31557600)} {seconds < 7200 ? 'minutes' : seconds < 3*10^7 ? 'days' : 'years'}" }
        x: { min: 7, max: 18, step: 1, title: Length }
        y: { min: 0, max: 15, ticks: [[0, second], [3.56, hour], [7.5, year], [10.5, '1,000 yr'], [13.5, million yr]] }
        series:
          - { y: x*log10(94) - 10, to: 12.6, label: All 94, color: purple }
          - { y: x*log10(26) - 10, from: 7.1, to: 17.6, label: Letters, color: blue }
        points: [[8, 5.785, a week, purple], { x: letterCount, y: log10(seconds), color: orange }]
  catch-up:
    estimate: Trying every password of 8 keyboard characters takes about a week at this speed. How long must a random lower-case password be to beat that?
    figure: length
    answer: 12
    unit: letters
    tolerance: 0
    hint: Slide until the time first passes seven days.
    why: Eleven letters last about 4 days, and twelve about 110. Four extra letters outweigh all the capitals, digits and symbols together.
  one-more-word:
    gap: Words are drawn at random from a list of 2,000. If trying every four-word phrase takes one hour, trying every five-word phrase takes ___ hours.
    answer: 2000
    accept: ["2,000"]
    hint: Treat each word as one dial. How many positions has it?
    why: Every four-word phrase can be continued in 2,000 ways. That holds only if chance picks the words. A line from a song is one well-known guess.
  reuse:
    text: No amount of strength helps once a password is **known**, through a leak or a fake site. Thieves then try it on other sites. A **password manager** lets every account have its own random password. A **second factor**, such as a code from your phone, makes a password insufficient by itself.
  defences:
    match: Match each danger to the habit that answers it most directly.
    answer:
      Billions of guesses a second: A long random password
      A leak at one site is tried at others: A different password everywhere
      Someone watched you type this password: A second factor
    hint: Ask whether the thief is guessing, or already knows something.
    why: Length defeats guessing. Uniqueness keeps one leak from spreading. When the password itself is known, only a further proof keeps the account shut.
  pattern:
    tap: Noor uses `k7#Vq2!x-shop` for shopping and `k7#Vq2!x-mail` for email. The shop leaks her password. How safe is her email?
    answer: It could fall in a few guesses
    wrong:
      Safe, because the passwords differ: They differ by a rule that the leaked one gives away.
      Safe, because 13 characters take too long to try: The hard part is now known, so nobody needs to try them all.
    hint: How many possibilities remain for someone who has seen the first one?
    why: Strength is whatever the guesser still does not know. Here that is a single obvious word.
