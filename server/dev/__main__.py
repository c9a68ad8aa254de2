from dev.launcher import main

main()
