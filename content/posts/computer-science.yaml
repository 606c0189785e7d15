airliner-restart-248-days:
  date: 2026-11-04
  series: When numbers overflow
  title: The airliner that had to be turned off and on again
  text: In 2015, tests showed that a Boeing 787 left powered for 248 days could shut down its generators, because a software counter overflowed. That is just how long a signed 32-bit number lasts when counting hundredths of a second. Until the fix, regulators ordered regular restarts.
  scene: sky airplane electric-plug
  lesson: binary-numbers
pac-man-level-256:
  date: 2026-11-05
  series: When numbers overflow
  title: Pac-Man falls apart at level 256
  text: The arcade game counts levels in one byte, which stops at 255. One more wraps round to zero. That baffles the routine that draws the bonus fruit, which tries to draw 256 of them and buries half the maze in nonsense.
  scene: circuit joystick cherries ghost
  lesson: bytes-and-file-sizes
clocks-overflow-in-2038:
  date: 2026-11-06
  series: When numbers overflow
  title: In 2038, some clocks will jump to 1901
  text: Many computers tell the time by counting seconds since 1970. A signed 32-bit counter fills up on 19 January 2038, then flips to its most negative value, 68 years before it began. Moving to 64 bits postpones the problem by 292 billion years.
  scene: circuit alarm-clock spiral-calendar
  lesson: binary-numbers
binary-finger-counting:
  date: 2026-11-08
  quiz: With each finger or thumb either up or down, how high can you count on two hands?
  answer: "1,023"
  wrong: ["20", "55", "100"]
  why: Give the digits the values 1, 2, 4, 8 and so on up to 512, and add the ones that are raised. Each extra finger doubles the number of patterns, so ten give 1,024, including zero.
  scene: ripples raised-hand victory-hand
  lesson: binary-numbers
flag-emoji-two-letters:
  date: 2026-11-11
  title: A flag emoji is two letters in disguise
  text: Brazil's flag is stored as a special B followed by a special R, and your phone draws the pair as one picture. Spelling out country codes means that Unicode needs no new character when a nation appears. A device without the picture just shows BR.
  scene: network triangular-flag input-latin-uppercase
  lesson: character-encoding
sites-store-password-hashes:
  date: 2026-11-14
  title: A good website cannot tell you your password
  text: It stores only a hash, a scrambled fingerprint that is easy to calculate and impractical to reverse. When you sign in, it scrambles what you typed and compares the two. That is why you are offered a reset and never a reminder.
  scene: circuit locked-with-key
  lesson: password-strength
data-crosses-oceans-by-cable:
  date: 2026-11-17
  quiz: How does nearly all internet traffic get from one continent to another?
  answer: Through seabed cables
  wrong: [Through low satellites, By long-range radio, Through distant satellites]
  why: One hair-thin glass fibre carries many colours of laser light at once, each with its own stream of data. Laying more fibres adds more capacity, while satellites must share limited radio frequencies. In deep water, the cable is about as thick as a garden hose.
  scene: network globe-with-meridians
  lesson: packet-switching
screens-have-no-yellow:
  date: 2026-11-20
  title: This lemon contains no yellow
  text: Your screen has only red, green and blue lights. Yellow light excites two kinds of cone cell in your eye, and a mix of red and green excites the same two in the same proportion. The brain receives an identical signal, so it sees yellow.
  scene: circuit lemon magnifying-glass-tilted-left
  lesson: pixels-and-rgb
deleted-file-still-there:
  date: 2026-11-23
  title: Deleting a file usually just forgets where it is
  text: A film takes minutes to copy to a hard disk and an instant to delete. The computer merely removes its entry from the index and marks the space as free. Until something overwrites that space, recovery software can often bring it back.
  scene: circuit wastebasket file-folder
  lesson: memory-versus-storage
longer-password-beats-symbols:
  date: 2026-11-26
  quiz: Each is chosen completely at random. Which password is hardest to guess?
  answer: 14 lower-case letters
  wrong: ["8 letters, digits and symbols", 16 digits, 10 letters of mixed case]
  why: Every extra character multiplies the possibilities, so length soon beats variety. Fourteen lower-case letters allow about 10,000 times as many passwords as eight characters drawn from the whole keyboard. That holds only if they really are random.
  scene: circuit key locked
  lesson: password-strength
no-compressor-shrinks-everything:
  date: 2026-11-29
  title: No program can shrink every file
  text: There are 256 different eight-bit files, but only 255 shorter ones. Shrink them all and two must end up identical, with no way to tell which to restore. The same holds at any size. Lossless compression works only because useful files contain patterns.
  scene: ripples clamp file-folder
  lesson: run-length-compression
card-check-digit:
  date: 2026-12-02
  title: A form can spot your typo without asking the bank
  text: The last digit of a card number is calculated from the rest. Double every second digit from the right, add up all the digits you now have, and the total must end in zero. Any single wrong digit spoils that total.
  scene: chart credit-card check-mark-button
  lesson: parity-and-check-digits
memory-fetch-in-clock-ticks:
  date: 2026-12-05
  quiz: If one tick of a processor lasted a second, how long would a fetch from a hard disk take?
  answer: About a year
  wrong: [About a minute, About an hour, About a day]
  why: A tick really takes a third of a nanosecond, while a disk needs some ten milliseconds to swing its arm and spin into place. That is 30 million ticks. Computers copy what they are using into faster memory to avoid the wait.
  scene: circuit computer-disk stopwatch
  lesson: memory-versus-storage
al-kindi-counts-letters:
  date: 2026-12-10
  series: Keeping secrets
  title: The cipher that fell to counting
  text: Swapping each letter for another allows more keys than anyone could try. In ninth-century Baghdad, al-Kindi explained why you need not. A disguised letter is still just as common. Count the symbols, match them to the language's favourite letters, and the message surfaces.
  scene: library scroll magnifying-glass-tilted-left
  lesson: symmetric-ciphers-and-key-space
one-time-pad-unbreakable:
  date: 2026-12-11
  series: Keeping secrets
  title: A pencil cipher that no computer can break
  text: Shift each letter by its own secret, random amount, and never reuse the list. Trying every key then produces every possible message of that length. ATTACK and DEFEND fit equally well. The catch is delivering a key as long as the message.
  scene: paper pencil game-die
  lesson: symmetric-ciphers-and-key-space
public-key-open-padlock:
  date: 2026-12-12
  series: Keeping secrets
  title: A key that you can safely publish
  text: In RSA encryption, locking a message needs only the product of two huge primes, while unlocking relies on the primes themselves. Multiplying them takes an instant, but factorising the result is far beyond ordinary computers. Anyone can lock, and only you can open.
  scene: network unlocked old-key
  lesson: public-key-encryption
text-sort-puts-ten-first:
  date: 2026-12-14
  quiz: A program sorts “2”, “9”, “10” and “31” as text. Which comes first?
  answer: “10”
  wrong: [“2”, “9”, “31”]
  why: Text is compared one character at a time, as in a dictionary, and the character 1 comes before 2. The comparison stops there. It is why cameras pad their file numbers with zeros, as in 0002 and 0010.
  scene: circuit card-index-dividers
  lesson: python-strings-and-indexing
one-gate-builds-all-logic:
  date: 2026-12-17
  title: One kind of gate can build a whole computer
  text: A NAND gate outputs 0 only when both inputs are 1. Join its inputs and it becomes NOT. Put that after another NAND and you have AND. Flip both inputs first and you have OR. Every adder and processor can be assembled from those.
  scene: circuit puzzle-piece desktop-computer
  lesson: logic-gates
padlock-does-not-mean-honest:
  date: 2026-12-19
  quiz: A shop's address starts with https. What does that tell you?
  answer: Your connection is encrypted
  wrong: [The shop is a registered business, The site has no viruses, Your details are stored safely]
  why: An ordinary certificate shows only that the site controls the address in the bar, and a fraudster can get one free. Nobody on the way can read your card number, but you may be sending it very privately to a thief.
  scene: network shopping-cart laptop
  lesson: https-certificates-and-phishing
confetti-ruins-video:
  date: 2026-12-22
  title: Confetti ruins a video stream
  text: Most frames of a video are sent as changes from nearby frames, such as “move this patch left”. Thousands of scraps tumbling separately defeat that shortcut. The data budget stays the same, so just as the trophy is lifted, the picture turns to blocks.
  scene: stage confetti-ball television
  lesson: run-length-compression
terabyte-shows-as-931:
  date: 2026-12-25
  title: Your new drive is not missing 69 gigabytes
  text: A 1 TB drive can show up as 931 GB. The maker counts a gigabyte as 1,000 × 1,000 × 1,000 bytes. Some operating systems use 1,024 each time, because that is a power of two. Their gigabyte is 7% bigger, so the same bytes make fewer.
  scene: circuit computer-disk red-question-mark
  lesson: bytes-and-file-sizes
two-deposits-one-balance:
  date: 2026-12-28
  title: Two correct programs can lose your money
  text: Your balance is 100, and two payments of 10 arrive together. Both programs read 100. Both add 10. Both save 110. Neither made a mistake, yet one payment has vanished. Databases prevent this by making one update wait until the other has finished.
  scene: network bank money-with-wings
  lesson: transactions-and-lost-updates
lists-start-at-zero:
  date: 2027-01-07
  title: Why programmers count from zero
  text: An array's items sit side by side in memory, and an index says how far along to move from the start. The first item is no distance away, so it is item 0. British lifts agree, putting floor 1 one storey above the ground.
  scene: circuit keycap-0 elevator
  lesson: python-lists
one-false-route-hides-youtube:
  date: 2027-01-16
  title: One wrong signpost took YouTube off the internet
  text: In 2008, a Pakistani provider blocked the site by announcing a false route to its addresses. The announcement leaked abroad. Routers prefer the most specific route on offer, and took this one on trust. For about two hours, much of the world's traffic followed it to nowhere.
  scene: network play-button construction
  lesson: ip-addresses-and-routing
binary-search-double-the-list:
  date: 2027-01-26
  quiz: Binary search finds a name among a million in 20 steps. How many does it need for two million?
  answer: 21 steps
  wrong: [40 steps, 30 steps, 400 steps]
  why: Each step checks the middle of a sorted list and discards the half that cannot hold the name. The first step cuts two million back to one million, so doubling the data costs just one more look.
  scene: library card-index magnifying-glass-tilted-left
  lesson: binary-search
garbled-accents-wrong-encoding:
  date: 2027-02-04
  title: Why café sometimes turns into cafÃ©
  text: The UTF-8 encoding stores a plain English letter in one byte, but é in two. A program that assumes an older code, with one byte for every character, shows those two as Ã and ©. The data arrived perfectly and was read with the wrong table.
  scene: circuit hot-beverage input-symbols
  lesson: character-encoding
stable-matching-always-exists:
  date: 2027-02-14
  title: An algorithm that leaves nobody able to elope
  text: Everyone in one group proposes in order of preference. Everyone in the other keeps only their best offer so far. At the end, anyone you prefer to your partner has already rejected you for someone better. Versions of this assign doctors to hospitals.
  scene: network love-letter ring
  lesson: greedy-algorithms
pigeon-beats-broadband:
  date: 2027-02-23
  title: A pigeon can outrun your broadband
  text: Give it a one-terabyte memory card and an hour's flight, and it delivers over two gigabits a second. Yet it would be useless for a phone call. Bandwidth is how much arrives each second, and latency is how long the first bit takes.
  scene: sky dove floppy-disk
  lesson: bytes-and-file-sizes
python-string-times-three:
  date: 2027-03-05
  quiz: In Python, what does print("7" * 3) show?
  answer: "777"
  wrong: ["21", "343", An error]
  why: The quotation marks make "7" a piece of text, and multiplying text repeats it. To a computer, the character 7 and the number 7 are stored differently and obey different rules, however alike they look on screen.
  scene: circuit snake laptop
  lesson: python-strings-and-indexing
random-numbers-from-a-seed:
  date: 2027-03-14
  title: A whole game world fits in one number
  text: A game's “random” numbers usually come from a formula that scrambles each value to get the next. Start from the same seed and the same sequence follows. That is how a friend can type a few digits into Minecraft and get your mountains, caves and rivers.
  scene: mountains video-game game-die
  lesson: python-functions-and-return
two-generals-never-certain:
  date: 2027-03-24
  title: No number of replies makes both sides certain
  text: You text “Noon?” and I reply “Yes”. But did my reply arrive? You confirm, but did that? If messages can be lost, whoever sent the last one is always in doubt. No protocol escapes this, so networks settle for timeouts and retries.
  scene: network incoming-envelope red-question-mark
  lesson: tcp-acknowledgements
spreadsheets-renamed-genes:
  date: 2027-04-02
  title: Human genes were renamed to suit spreadsheets
  text: Type the gene name SEPT1 into a spreadsheet and it may become 1 September, because the program guesses each value's type from its appearance. So many published data tables were corrupted that geneticists gave in. The gene is now called SEPTIN1.
  scene: chart dna tear-off-calendar
  lesson: python-variables-and-assignment
ten-tests-find-one-sample:
  date: 2027-04-12
  quiz: One of 1,000 water samples is polluted. You can mix them. How few perfect tests will always find it?
  answer: "10"
  wrong: ["32", "500", "999"]
  why: Number the samples in binary, which takes ten digits. For each digit, test a mix of every sample that has a 1 there. The ten results, read as ones and zeros, spell out the polluted sample's number.
  scene: lab test-tube droplet
  lesson: binary-numbers
no-perfect-loop-detector:
  date: 2027-04-21
  title: The app that can never be written
  text: Suppose a checker could say whether any program will eventually stop. Write a program that asks the checker about itself, then does the opposite. Whatever the checker answers is wrong. So no such checker exists, however fast computers become.
  scene: circuit hourglass-not-done repeat-button
  lesson: halting-problem
packets-have-hop-limit:
  date: 2027-05-01
  title: Every internet packet carries a countdown
  text: Each router knows only the next step of a journey, so a mistake can send data round in circles. Every packet therefore holds a number, often starting at 64, which each router lowers by one. At zero it is thrown away, before lost packets can clog the network.
  scene: network package timer-clock
  lesson: ip-addresses-and-routing
greedy-change-fails:
  date: 2027-05-10
  quiz: A country has coins worth 1, 7 and 10. What is the fewest coins that make 15?
  answer: Three
  wrong: [Six, Four, Five]
  why: Take 7, 7 and 1. Grabbing the biggest coin first, as a cashier would, leaves you counting out five ones. That greedy method works for most real currencies only because their coin values happen to suit it.
  scene: paper coin purse
  lesson: greedy-algorithms
loom-punched-cards:
  date: 2027-05-20
  title: Silk looms ran programs before computers did
  text: In Jacquard's loom of 1804, each punched card controlled one row of cloth. A hole raised a thread, and no hole left it down. A new pattern needed only new cards. Charles Babbage borrowed the idea for his design of a general-purpose computer.
  scene: studio thread card-file-box
  lesson: fetch-decode-execute-cycle
wifi-waits-at-random:
  date: 2027-05-29
  title: Your Wi-Fi rolls dice before it speaks
  text: Two devices transmitting at once garble each other. If both waited a fixed time and tried again, they would collide for ever, like polite people in a doorway. So each waits a random time, and doubles the range after every failure.
  scene: network wireless game-die
  lesson: packet-switching
private-window-hides-from-whom:
  date: 2027-06-08
  quiz: A private browser window hides your visits from whom?
  answer: The device's next user
  wrong: [Your internet provider, The websites you open, Whoever runs the Wi-Fi network]
  why: Private mode discards your history and cookies when you close it. Your requests still cross the same network, labelled with a destination and a return address, because otherwise no page could find its way back to you.
  scene: ripples detective laptop
  lesson: http-request-and-response
hand-on-wall-maze:
  date: 2027-06-17
  title: You can escape a maze with no memory at all
  text: Put one hand on the wall as you enter and never lift it. Connected walls have one continuous outline, however crumpled, so you must eventually reach any exit in the outer wall. The method can miss a goal in the middle, if its walls form an island.
  scene: meadow game:maze raised-hand
  lesson: depth-first-backtracking
tuvalu-domain-income:
  date: 2027-06-27
  title: Two letters became a Pacific nation's export
  text: Countries received their internet endings from a standard list of two-letter codes, and Tuvalu happened to get .tv. Each country controls the names beneath its own code, so a nation of about 10,000 people earns millions of dollars a year from video sites.
  scene: coast desert-island television
  lesson: domain-name-system
shared-list-two-names:
  date: 2027-07-06
  quiz: "In Python you run a = [1, 2], then b = a, then b.append(3). What is a now?"
  answer: "[1, 2, 3]"
  wrong: ["[1, 2]", "[3, 1, 2]", "[[1, 2], 3]"]
  why: Writing b = a copies nothing. It attaches a second name to the same list, so a change made through either name shows through both. For a separate list, you have to ask for one with a.copy().
  scene: circuit snake label
  lesson: python-lists
search-reads-an-index:
  date: 2027-07-16
  title: A search engine does not search the web when you ask
  text: It did the reading beforehand, and built an index that lists, for each word, the pages containing it. Your query just finds where a few of those lists overlap. That is how billions of pages can be searched in less than a second.
  scene: library magnifying-glass-tilted-left bookmark-tabs
  lesson: b-tree-indexes
pathfinder-priority-inversion:
  date: 2027-07-25
  title: A queueing bug was fixed on Mars
  text: In 1997, the Pathfinder lander kept restarting. An urgent task was waiting for data locked by a minor one, which middling tasks kept pushing aside. Engineers radioed a change that let the minor task borrow the urgent one's priority, finish and get out of the way.
  scene: desert satellite-antenna warning
  lesson: operating-system-time-slicing
many-cores-limited-speedup:
  date: 2027-08-04
  quiz: A tenth of a job cannot be shared out. At best, how much faster will 1,000 processors finish it?
  answer: About 10 times
  wrong: [About 100 times, About 900 times, About 90 times]
  why: Suppose the job takes 100 minutes. The shareable 90 shrink to a few seconds, but the other ten minutes remain, however many processors are waiting. The limit is called Amdahl's law, and it applies to kitchens too.
  scene: circuit desktop-computer stopwatch
  lesson: operating-system-time-slicing
flash-memory-traps-electrons:
  date: 2027-08-13
  title: Your photos are stored as trapped electrons
  text: Flash memory pushes electrons through an insulating barrier into tiny traps, where they stay for years without power. Each rewrite damages the barrier a little. So your phone quietly spreads its writing across the whole chip, to make it wear out evenly.
  scene: circuit framed-picture high-voltage
  lesson: memory-versus-storage
hash-table-skips-searching:
  date: 2027-08-23
  title: How to find something without looking for it
  text: A hash table does arithmetic on a name to get a shelf number, and stores the record there. To fetch it, repeat the sum and go straight to that shelf. With enough shelves, a billion records take about as few steps as ten.
  scene: blueprint file-cabinet keycap-hashtag
  lesson: hash-tables-and-collisions
quadratic-job-millionfold:
  date: 2027-09-01
  quiz: Comparing every pair among 1,000 photos takes a second. How long will a million photos take?
  answer: About 12 days
  wrong: [About 17 minutes, About 9 hours, About 32 years]
  why: There are a thousand times as many photos, and each must be compared with a thousand times as many others. That makes a million times the work. Programs that fly through a small test often stall this way in real use.
  scene: chart framed-picture hourglass-not-done
  lesson: big-o-growth-rates
lost-disk-rebuilt-by-parity:
  date: 2027-09-11
  title: One spare disk can stand in for any of ten
  text: At each position, the spare stores whichever bit makes the number of ones across all the disks even. If any single disk dies, count the ones that remain. An odd total means that the missing bit was 1, and an even total means 0.
  scene: circuit computer-disk ring-buoy
  lesson: parity-and-check-digits
photos-discard-colour-detail:
  date: 2027-09-20
  title: Most photos throw away 75% of their colour detail
  text: Your eyes see fine changes in brightness much better than fine changes in colour. So a typical JPEG keeps a brightness for every pixel but only one colour for each block of four. That halves the data before the main compression even begins.
  scene: studio camera artist-palette
  lesson: pixels-and-rgb
sudoku-solver-solves-everything:
  date: 2027-09-30
  title: Giant sudokus and exam timetables are one problem
  text: Either can be translated efficiently into the other, as can thousands of packing and routing puzzles. They are called NP-complete. A method that always solved any one of them quickly, at every size, would solve them all. Nobody has found one or ruled it out.
  scene: chalkboard input-numbers spiral-calendar
  lesson: reductions-and-np-completeness
swap-loses-a-value:
  date: 2027-10-09
  quiz: In Python, a is 1 and b is 2. You run a = b, then b = a. What do they hold now?
  answer: Both hold 2
  wrong: [They have swapped, Both hold 1, Nothing has changed]
  why: Each line uses the values as they are at that moment. The first replaces the 1, so the second just hands the 2 back. As when swapping two drinks, you need a third glass, or Python's shortcut a, b = b, a.
  scene: circuit tumbler-glass glass-of-milk
  lesson: python-tracing-and-debugging
processor-guesses-branches:
  date: 2027-10-19
  title: Your processor acts before it knows the answer
  text: At each “if” in a program, waiting for the result would leave the chip idle. So it bets on the outcome, going by what happened before, and races ahead. Wrong guesses are discarded. Programs are so repetitive that it usually wins over nine bets in ten.
  scene: circuit crystal-ball laptop
  lesson: fetch-decode-execute-cycle
undo-is-a-stack:
  date: 2027-10-28
  title: Why typing one letter wipes out Redo
  text: An editor piles your changes on a stack. Undo moves the top one to a second stack, and Redo moves it back. Type something new, and those saved changes describe a document that no longer exists, so most editors throw the second stack away.
  scene: paper pancakes right-arrow-curving-left
  lesson: stacks-and-queues
sql-null-equals-null:
  date: 2027-11-07
  quiz: In SQL, two people's ages are both missing (NULL). Are the ages equal?
  answer: Unknown
  wrong: ["True", "False", The query fails]
  why: Two strangers whose ages you do not know need not be the same age. So SQL has a third truth value, unknown, and a filter keeps only rows that are definitely true. To find missing values you must write IS NULL.
  scene: circuit card-file-box birthday-cake
  lesson: sql-select-and-where
morse-short-codes-common-letters:
  date: 2027-11-16
  title: Morse code was already compressing data
  text: E, the commonest letter in English, is a single dot. Rare Q takes three dashes and a dot. Giving the shortest codes to the most frequent symbols shrinks the average message, and ZIP files still use the same principle.
  scene: blueprint radio input-latin-letters
  lesson: run-length-compression
emoji-shortens-text-message:
  date: 2027-11-26
  title: One emoji can turn one SMS into three
  text: A text message holds 1,120 bits, enough for 160 characters from a small seven-bit alphabet. Add anything outside that alphabet and the whole message switches to 16-bit units, of which only 70 fit. People who text in Chinese or Arabic have always had that limit.
  scene: network mobile-phone grinning-face
  lesson: character-encoding
sorting-needs-enough-questions:
  date: 2027-12-05
  quiz: Using a balance, what is the fewest weighings that will always sort five parcels, two at a time?
  answer: Seven
  wrong: [Four, Five, Twenty]
  why: Five parcels have 120 possible orders, and each weighing gives one of two answers. Six answers can tell apart only 64 cases, so no cleverness will make six enough. Seven allow 128, and a careful method just manages it.
  scene: paper balance-scale package
  lesson: merge-sort
game-of-life-computes:
  date: 2027-12-15
  title: A grid of blinking squares can run any program
  text: In Conway's Game of Life, each square lives or dies according to its eight neighbours. Some patterns glide across the grid, and their collisions can act as logic gates. Given enough space and time, that is enough to compute anything a supercomputer can.
  scene: chart alien-monster desktop-computer
  lesson: turing-machines
home-devices-share-address:
  date: 2027-12-24
  title: Millions of devices have the same address
  text: The internet's original scheme has only 4.3 billion addresses, too few to go round. So homes reuse private ones such as 192.168.1.2. Your router puts its own address on everything going out, and keeps a table of which device should get each reply.
  scene: network houses wireless
  lesson: ip-addresses-and-routing
